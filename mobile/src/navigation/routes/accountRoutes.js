import { RouteName } from '../../constants/routeNames';
import { AccountScreen } from '../../screens/AccountScreen';
import { OutboxScreen } from '../../screens/OutboxScreen';
import { ReportScreen } from '../../screens/ReportScreen';
import { HomeRedirect } from '../HomeRedirect';

export const ACCOUNT_ROUTES = [
  {
    name: RouteName.ACCOUNT,
    path: 'account',
    title: 'Account',
    component: AccountScreen,
    isPublic: true,
    tab: { icon: 'person-circle' },
  },
  // AccessGate shows sign-in, so this route's own component renders only afterwards.
  {
    name: RouteName.SIGN_IN,
    path: 'sign-in',
    title: 'Sign in',
    component: HomeRedirect,
    isModal: true,
  },
  {
    name: RouteName.OUTBOX,
    path: 'account/outbox',
    title: 'Waiting to send',
    component: OutboxScreen,
  },
  {
    name: RouteName.REPORT,
    path: 'report/:targetType/:targetId',
    title: 'Report',
    component: ReportScreen,
    isModal: true,
  },
];
