import { RouteName } from '../../constants/routeNames';
import { ExploreScreen } from '../../screens/ExploreScreen';

export const DISCOVERY_ROUTES = [
  {
    name: RouteName.EXPLORE,
    path: '',
    title: 'Explore',
    component: ExploreScreen,
    isPublic: true,
    tab: { icon: 'search' },
  },
];
