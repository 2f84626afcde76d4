import { RouteName } from '../../constants/routeNames';
import { BrowseOwnersScreen } from '../../screens/BrowseOwnersScreen';

export const LEAD_ROUTES = [
  {
    name: RouteName.BROWSE_OWNERS,
    path: 'cards',
    title: 'Browse owners',
    component: BrowseOwnersScreen,
  },
];
