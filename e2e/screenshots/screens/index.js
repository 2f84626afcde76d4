import { ACCOUNT_SCREENS } from './account';
import { COHOST_SCREENS } from './cohost';
import { OWNER_SCREENS } from './owner';
import { STAFF_SCREENS } from './staff';
import { VISITOR_SCREENS } from './visitor';

/**
 * In a path, `{name}` stands for the id of a demo record (see demo-ids.js).
 *
 * @typedef {object} ScreenDefinition
 * @property {string} path The URL to open.
 * @property {string} [login] A test login, instead of the group's.
 * @property {Function[]} [steps] What to do there to reach a sheet or a wizard step.
 * @property {string} [request] The API path that it loads. Adds the loading and error states.
 * @property {string} [list] Like `request`, for a list. Also adds the empty state.
 */

/** @param {Record<string, ScreenDefinition>} screenByName */
const listScreens = (groupName, login, screenByName) =>
  Object.entries(screenByName).map(([name, screen]) => ({
    name: `${groupName}-${name}`,
    login,
    ...screen,
  }));

export const SCREENS = [
  ...listScreens('visitor', undefined, VISITOR_SCREENS),
  ...listScreens('owner', 'owner', OWNER_SCREENS),
  ...listScreens('cohost', 'cohost', COHOST_SCREENS),
  ...listScreens('account', 'owner', ACCOUNT_SCREENS),
  ...listScreens('staff', 'staff', STAFF_SCREENS),
];
