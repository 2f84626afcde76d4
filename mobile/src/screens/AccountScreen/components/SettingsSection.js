import { ListCard, Section } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useOutboxItems } from '../../../hooks/useOutbox';
import { formatCount } from '../../../utils/formatText';
import { RouteRow } from './RouteRow';

export function SettingsSection() {
  const unsentCount = useOutboxItems().length;
  return (
    <Section title="Settings">
      <ListCard>
        <RouteRow
          title="Notifications"
          icon="notifications-outline"
          routeName={RouteName.NOTIFICATION_SETTINGS}
        />
        <RouteRow title="Blocked people" icon="ban-outline" routeName={RouteName.BLOCKED_PEOPLE} />
        <RouteRow
          title="Waiting to send"
          subtitle={unsentCount > 0 && formatCount(unsentCount, 'item')}
          icon="time-outline"
          routeName={RouteName.OUTBOX}
        />
      </ListCard>
    </Section>
  );
}
