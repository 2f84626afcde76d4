import { RouteName } from '../../constants/routeNames';
import { CohostReviewsScreen } from '../../screens/CohostReviewsScreen';
import { CohostScreen } from '../../screens/CohostScreen';
import { ExploreScreen } from '../../screens/ExploreScreen';
import { TownScreen } from '../../screens/TownScreen';
import { TownsScreen } from '../../screens/TownsScreen';

export const DISCOVERY_ROUTES = [
  {
    name: RouteName.EXPLORE,
    path: '',
    title: 'Explore',
    component: ExploreScreen,
    tab: { icon: 'search' },
  },
  { name: RouteName.TOWNS, path: 'towns', title: 'Towns', component: TownsScreen },
  { name: RouteName.TOWN, path: 'towns/:townId', title: 'Town', component: TownScreen },
  { name: RouteName.COHOST, path: 'cohosts/:cohostId', title: 'Co-host', component: CohostScreen },
  {
    name: RouteName.COHOST_REVIEWS,
    path: 'cohosts/:cohostId/reviews',
    title: 'Reviews',
    component: CohostReviewsScreen,
  },
].map((route) => ({ ...route, isPublic: true }));
