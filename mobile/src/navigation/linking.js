import {
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { RouteName } from '../constants/routeNames';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const mapPaths = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const PATH_CONFIG = {
  // The tabs stay under a linked screen, so its back button leads into the app.
  initialRouteName: RouteName.TABS,
  screens: { [RouteName.TABS]: { screens: mapPaths(TAB_ROUTES) }, ...mapPaths(STACK_ROUTES) },
};

export function createLinkingOptions() {
  return {
    prefixes: [createURL('/'), 'pinekey://', Constants.expoConfig.extra.webUrl].filter(Boolean),
    config: PATH_CONFIG,
  };
}

/** The path of the focused screen, without its query string. */
export const getFocusedPath = (rootState) => getPathFromState(rootState, PATH_CONFIG).split('?')[0];

/** Pushes a stack screen: navigating would reuse an open screen that shows another record. */
export function buildOpenAction(path) {
  const action = getActionFromState(getStateFromPath(path, PATH_CONFIG), PATH_CONFIG);
  const { name, params } = action.payload;
  return name === RouteName.TABS ? action : StackActions.push(name, params);
}
