import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { RouteName } from '../constants/routeNames';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const mapPaths = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export function createLinkingOptions() {
  return {
    prefixes: [createURL('/'), 'pinekey://', Constants.expoConfig.extra.webUrl].filter(Boolean),
    config: {
      // The tabs stay under a linked screen, so its back button leads into the app.
      initialRouteName: RouteName.TABS,
      screens: { [RouteName.TABS]: { screens: mapPaths(TAB_ROUTES) }, ...mapPaths(STACK_ROUTES) },
    },
  };
}
