import { RouteName } from '../../constants/routeNames';
import { OwnProfileScreen } from '../../screens/OwnProfileScreen';
import { ProfileBuilderScreen } from '../../screens/ProfileBuilderScreen';
import { ProfilePreviewScreen } from '../../screens/ProfilePreviewScreen';

export const PROFILE_ROUTES = [
  {
    name: RouteName.OWN_PROFILE,
    path: 'account/cohost-profile',
    title: 'Co-host profile',
    component: OwnProfileScreen,
  },
  {
    name: RouteName.PROFILE_BUILDER,
    path: 'account/cohost-profile/edit/:stepId',
    title: 'Your profile',
    component: ProfileBuilderScreen,
    isModal: true,
  },
  {
    name: RouteName.PROFILE_PREVIEW,
    path: 'account/cohost-profile/preview',
    title: 'Profile preview',
    component: ProfilePreviewScreen,
  },
];
