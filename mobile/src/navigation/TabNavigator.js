import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { RouteName } from '../constants/routeNames';
import { useUnreadCount } from '../hooks/conversation/useInbox';
import { INACTIVE_TAB_STYLE, TAB_BACK_BEHAVIOR } from '../platform/tabOptions';
import { buildScreenProps } from './AccessGate';
import { FloatingTabBar } from './FloatingTabBar';
import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();

function getScreenOptions({ navigation, route }) {
  const { index, routes } = navigation.getState();
  const isActive = routes[index].name === route.name;
  return { headerShown: false, sceneStyle: isActive ? null : INACTIVE_TAB_STYLE };
}

function TabBar(props) {
  const unreadCount = useUnreadCount();
  return <FloatingTabBar {...props} badgeCountByRouteName={{ [RouteName.INBOX]: unreadCount }} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior={TAB_BACK_BEHAVIOR}
      screenOptions={getScreenOptions}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTES.map((definition) => (
        <Tab.Screen key={definition.name} {...buildScreenProps(definition)} />
      ))}
    </Tab.Navigator>
  );
}
