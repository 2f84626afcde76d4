import { EmptyState, Screen, ScrollBody } from '../../components/layout';
import { RouteName } from '../../constants/routeNames';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function NotFoundScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Not found">
      <ScrollBody>
        <EmptyState
          subject="signpost"
          title="We couldn’t find that page"
          message="The link may be out of date, or meant for another account."
          action={{ label: 'Go to Explore', onPress: () => navigation.openTab(RouteName.EXPLORE) }}
        />
      </ScrollBody>
    </Screen>
  );
}
