import { RouteName } from '../../constants/routeNames';
import { StaffCohostScreen } from '../../screens/StaffCohostScreen';
import { StaffCohostsScreen } from '../../screens/StaffCohostsScreen';
import { StaffConsoleScreen } from '../../screens/StaffConsoleScreen';
import { StaffDecisionsScreen } from '../../screens/StaffDecisionsScreen';
import { StaffImportScreen } from '../../screens/StaffImportScreen';
import { StaffNewPropertyScreen } from '../../screens/StaffNewPropertyScreen';
import { StaffPropertiesScreen } from '../../screens/StaffPropertiesScreen';
import { StaffReportedConversationScreen } from '../../screens/StaffReportedConversationScreen';
import { StaffToolsScreen } from '../../screens/StaffToolsScreen';
import { StaffTownStatsScreen } from '../../screens/StaffTownStatsScreen';
import { StaffTownsScreen } from '../../screens/StaffTownsScreen';

export const STAFF_ROUTES = [
  {
    name: RouteName.STAFF_CONSOLE,
    path: 'staff',
    title: 'Staff console',
    component: StaffConsoleScreen,
  },
  {
    name: RouteName.STAFF_REPORTED_CONVERSATION,
    path: 'staff/reports/:reportId/messages',
    title: 'Reported conversation',
    component: StaffReportedConversationScreen,
  },
  {
    name: RouteName.STAFF_TOOLS,
    path: 'staff/tools',
    title: 'Staff tools',
    component: StaffToolsScreen,
  },
  {
    name: RouteName.STAFF_COHOSTS,
    path: 'staff/cohosts',
    title: 'Co-hosts',
    component: StaffCohostsScreen,
  },
  {
    name: RouteName.STAFF_COHOST,
    path: 'staff/cohosts/:cohostId',
    title: 'Co-host',
    component: StaffCohostScreen,
  },
  {
    name: RouteName.STAFF_DECISIONS,
    path: 'staff/decisions',
    title: 'Decision log',
    component: StaffDecisionsScreen,
  },
  {
    name: RouteName.STAFF_TOWNS,
    path: 'staff/towns',
    title: 'Town statistics',
    component: StaffTownsScreen,
  },
  {
    name: RouteName.STAFF_TOWN_STATS,
    path: 'staff/towns/:townId',
    title: 'Town statistics',
    component: StaffTownStatsScreen,
  },
  {
    name: RouteName.STAFF_PROPERTIES,
    path: 'staff/properties',
    title: 'Unclaimed properties',
    component: StaffPropertiesScreen,
  },
  {
    name: RouteName.STAFF_NEW_PROPERTY,
    path: 'staff/properties/new',
    title: 'New unclaimed property',
    component: StaffNewPropertyScreen,
  },
  {
    name: RouteName.STAFF_IMPORT,
    path: 'staff/imports/:importType',
    title: 'Import',
    component: StaffImportScreen,
  },
].map((route) => ({ ...route, isStaffOnly: true }));
