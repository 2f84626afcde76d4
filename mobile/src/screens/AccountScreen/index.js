import { EmptyState, Screen, ScrollBody } from '../../components/layout';
import { Avatar, ListCard, ListRow } from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignOut } from '../../hooks/useSignOut';

export function AccountScreen({ navigation }) {
  const user = useCurrentUser();
  const confirmSignOut = useSignOut();
  return (
    <Screen title="Account">
      <ScrollBody>
        {user ? (
          <ListCard>
            <ListRow
              title={user.displayName}
              subtitle={user.email}
              leading={<Avatar name={user.displayName} />}
            />
            <ListRow
              title="Waiting to send"
              icon="time-outline"
              onPress={() => navigation.navigate(RouteName.OUTBOX)}
            />
            <ListRow
              title="Sign out"
              icon="log-out-outline"
              trailing={null}
              onPress={confirmSignOut}
            />
          </ListCard>
        ) : (
          <EmptyState
            title="Welcome to Pinekey"
            message="Sign in to post a property, request quotes or offer your services."
            action={{ label: 'Sign in', onPress: () => navigation.navigate(RouteName.SIGN_IN) }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
