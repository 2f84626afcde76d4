import { RouteName } from '../../constants/routeNames';
import { AccountDetailsScreen } from '../../screens/AccountDetailsScreen';
import { AccountScreen } from '../../screens/AccountScreen';
import { BlockedPeopleScreen } from '../../screens/BlockedPeopleScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccountScreen';
import { HelpScreen } from '../../screens/HelpScreen';
import { PrivacyPolicyScreen, TermsScreen } from '../../screens/LegalScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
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
    name: RouteName.ACCOUNT_DETAILS,
    path: 'account/details',
    title: 'Your details',
    component: AccountDetailsScreen,
  },
  {
    name: RouteName.NOTIFICATION_SETTINGS,
    path: 'account/notifications',
    title: 'Notifications',
    component: NotificationSettingsScreen,
  },
  {
    name: RouteName.BLOCKED_PEOPLE,
    path: 'account/blocked',
    title: 'Blocked people',
    component: BlockedPeopleScreen,
  },
  {
    name: RouteName.DELETE_ACCOUNT,
    path: 'account/delete',
    title: 'Delete account',
    component: DeleteAccountScreen,
  },
  { name: RouteName.HELP, path: 'help', title: 'Help', component: HelpScreen, isPublic: true },
  { name: RouteName.TERMS, path: 'terms', title: 'Terms', component: TermsScreen, isPublic: true },
  {
    name: RouteName.PRIVACY_POLICY,
    path: 'privacy',
    title: 'Privacy policy',
    component: PrivacyPolicyScreen,
    isPublic: true,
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
