import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { RouteName } from '../constants/routeNames';
import { useSessionStore } from '../stores/sessionStore';
import { useTheme } from '../theme';
import { buildScreenProps } from './AccessGate';
import { createLinkingOptions } from './linking';
import { STACK_ROUTES } from './routes';
import { SignedInEffects } from './SignedInEffects';
import { SignedOutEffects } from './SignedOutEffects';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const HOME_STATE = { routes: [{ name: RouteName.TABS }] };
const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Pinekey` : 'Pinekey'),
};

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
}

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const endedSessionCount = useSessionStore((state) => state.endedSessionCount);
  const [initialEndedSessionCount] = useState(endedSessionCount);
  const [linking] = useState(createLinkingOptions);

  return (
    <NavigationContainer
      key={endedSessionCount}
      // The link that launched the app does not apply again after a sign-out.
      initialState={endedSessionCount === initialEndedSessionCount ? undefined : HOME_STATE}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={DOCUMENT_TITLE}
    >
      {isSignedIn ? <SignedInEffects /> : <SignedOutEffects />}
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name={RouteName.TABS} component={TabNavigator} />
          {STACK_ROUTES.map((definition) => (
            <Stack.Screen key={definition.name} {...buildScreenProps(definition)} />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
