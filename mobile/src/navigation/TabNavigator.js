import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { buildScreenProps } from './AccessGate';
import { FloatingTabBar } from './FloatingTabBar';
import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {TAB_ROUTES.map((definition) => (
        <Tab.Screen key={definition.name} {...buildScreenProps(definition)} />
      ))}
    </Tab.Navigator>
  );
}
