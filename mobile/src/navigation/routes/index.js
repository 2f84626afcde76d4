import { RouteName } from '../../constants/routeNames';
import { NotFoundScreen } from '../../screens/NotFoundScreen';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { CONVERSATION_ROUTES } from './conversationRoutes';
import { DISCOVERY_ROUTES } from './discoveryRoutes';
import { HIRING_ROUTES } from './hiringRoutes';
import { LEAD_ROUTES } from './leadRoutes';
import { PROFILE_ROUTES } from './profileRoutes';
import { PROPERTY_ROUTES } from './propertyRoutes';
import { STAFF_ROUTES } from './staffRoutes';

/**
 * @typedef {object} RouteDefinition
 * @property {string} name A RouteName.
 * @property {string} path The deep link, which is also the web version's URL.
 * @property {string} title The browser's title, and a tab's label.
 * @property {Function} component
 * @property {boolean} [isPublic] Otherwise a visitor signs in first, then sees the screen.
 * @property {boolean} [isStaffOnly]
 * @property {boolean} [isModal] Slides in from the bottom.
 * @property {{ icon: string, roles?: string[] }} [tab] Makes it a tab, shown to users with any of
 *   `roles`, or to everyone.
 */

/** @type {RouteDefinition[]} In tab order. */
const ROUTES = [
  ...DISCOVERY_ROUTES,
  ...PROPERTY_ROUTES,
  ...HIRING_ROUTES,
  ...LEAD_ROUTES,
  ...PROFILE_ROUTES,
  ...CONVERSATION_ROUTES,
  ...ACCOUNT_ROUTES,
  ...STAFF_ROUTES,
  {
    name: RouteName.NOT_FOUND,
    path: '*',
    title: 'Not found',
    component: NotFoundScreen,
    isPublic: true,
  },
];

export const TAB_ROUTES = ROUTES.filter((route) => route.tab);
export const STACK_ROUTES = ROUTES.filter((route) => !route.tab);
