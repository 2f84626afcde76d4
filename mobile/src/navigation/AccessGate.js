import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary, Screen, ScrollBody } from '../components/layout';
import { isOnboarding, useCurrentUser } from '../hooks/account/useCurrentUser';
import { NotFoundScreen } from '../screens/NotFoundScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

/**
 * Shows sign-in, then the name and role choice, instead of a screen that needs them. The route
 * and its parameters stay as they are, so the user continues the action that they started.
 */
function AccessGate({ definition, children }) {
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  if (!user) {
    return definition.isPublic ? children : <SignInScreen />;
  }
  if (isOnboarding(user)) {
    // The tab bar is hidden meanwhile, so the screen must leave no room for it.
    return (
      <BottomTabBarHeightContext value={undefined}>
        {isFocused && <WelcomeScreen />}
      </BottomTabBarHeightContext>
    );
  }
  return definition.isStaffOnly && !user.isStaff ? <NotFoundScreen /> : children;
}

/** The props of a navigator's Screen element for a RouteDefinition. */
export const buildScreenProps = (definition) => ({
  name: definition.name,
  component: definition.component,
  layout: ({ children }) => (
    <ErrorBoundary
      renderFrame={(content) => (
        <Screen title={definition.title}>
          <ScrollBody>{content}</ScrollBody>
        </Screen>
      )}
    >
      <AccessGate definition={definition}>{children}</AccessGate>
    </ErrorBoundary>
  ),
  // A native modal would cover the root's sheets, dialogs and toasts on iOS.
  options: {
    title: definition.title,
    animation: definition.isModal ? 'slide_from_bottom' : undefined,
  },
});
