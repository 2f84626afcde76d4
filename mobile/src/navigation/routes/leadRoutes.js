import { RouteName } from '../../constants/routeNames';
import { Role } from '../../generated/api-enums';
import { BrowseOwnersScreen } from '../../screens/BrowseOwnersScreen';
import { LeadsScreen } from '../../screens/LeadsScreen';
import { PitchBuilderScreen } from '../../screens/PitchBuilderScreen';
import { PropertyCardScreen } from '../../screens/PropertyCardScreen';

export const LEAD_ROUTES = [
  {
    name: RouteName.LEADS,
    path: 'leads',
    title: 'Leads',
    component: LeadsScreen,
    tab: { icon: 'flash', roles: [Role.COHOST] },
  },
  {
    name: RouteName.BROWSE_OWNERS,
    path: 'cards',
    title: 'Browse owners',
    component: BrowseOwnersScreen,
  },
  {
    name: RouteName.PROPERTY_CARD,
    path: 'cards/:propertyId',
    title: 'Property',
    component: PropertyCardScreen,
  },
  {
    name: RouteName.PITCH_BUILDER,
    path: 'pitches/new',
    title: 'New pitch',
    component: PitchBuilderScreen,
    isModal: true,
  },
];
