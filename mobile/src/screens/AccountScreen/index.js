import Constants from 'expo-constants';
import { EmptyState, Screen, ScrollBody } from '../../components/layout';
import { Caption, ListCard, ListRow, Section } from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useSignOut } from '../../hooks/account/useSignOut';
import { AppearanceSection } from './components/AppearanceSection';
import { IdentityCard } from './components/IdentityCard';
import { RouteRow } from './components/RouteRow';
import { SettingsSection } from './components/SettingsSection';
import { TeamNotices } from './components/TeamNotices';

export function AccountScreen({ navigation }) {
  const user = useCurrentUser();
  const confirmSignOut = useSignOut();
  return (
    <Screen title="Account">
      <ScrollBody gap="xxl">
        {user ? (
          <>
            <TeamNotices />
            <IdentityCard user={user} />
            <SettingsSection />
          </>
        ) : (
          <EmptyState
            isCompact
            title="Welcome to Pinekey"
            message="Sign in to post a property, request quotes or offer your services."
            action={{ label: 'Sign in', onPress: () => navigation.navigate(RouteName.SIGN_IN) }}
          />
        )}
        <AppearanceSection />
        <Section title="About">
          <ListCard>
            <RouteRow title="Help" icon="help-circle-outline" routeName={RouteName.HELP} />
            <RouteRow title="Terms" icon="document-text-outline" routeName={RouteName.TERMS} />
            <RouteRow
              title="Privacy policy"
              icon="lock-closed-outline"
              routeName={RouteName.PRIVACY_POLICY}
            />
          </ListCard>
        </Section>
        {user && (
          <ListCard>
            <ListRow
              title="Sign out"
              icon="log-out-outline"
              trailing={null}
              onPress={confirmSignOut}
            />
            <RouteRow
              title="Delete account"
              icon="trash-outline"
              color="danger"
              routeName={RouteName.DELETE_ACCOUNT}
            />
          </ListCard>
        )}
        <Caption align="center">Pinekey {Constants.expoConfig.version}</Caption>
      </ScrollBody>
    </Screen>
  );
}
