import { EmptyState } from '../../../components/layout';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function NoPitchesState({ property }) {
  const navigation = useAppNavigation();
  const content = property.isSeeking
    ? {
        message:
          'We’ll tell you when one arrives. You can also ask a co-host you like for a quote.',
        action: { label: 'Find co-hosts', onPress: () => navigation.openTab(RouteName.EXPLORE) },
      }
    : {
        message: 'Co-hosts can pitch only while your search is live.',
        action: {
          label: 'Start your search',
          onPress: () =>
            navigation.navigate(RouteName.PUBLISH_PROPERTY, { propertyId: property.id }),
        },
      };
  return <EmptyState subject="mailbox" title="No pitches yet" {...content} />;
}
