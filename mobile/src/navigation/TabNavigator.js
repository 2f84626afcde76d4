import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { RouteName } from '../constants/routeNames';
import { useUnreadCount } from '../hooks/useInbox';
import { TAB_BACK_BEHAVIOR } from '../platform/tabBackBehavior';
import { buildScreenProps } from './AccessGate';
import { FloatingTabBar } from './FloatingTabBar';
import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();

function TabBar(props) {
  const unreadCount = useUnreadCount();
  return <FloatingTabBar {...props} badgeCountByRouteName={{ [RouteName.INBOX]: unreadCount }} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior={TAB_BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTES.map((definition) => (
        <Tab.Screen key={definition.name} {...buildScreenProps(definition)} />
      ))}
    </Tab.Navigator>
  );
}
