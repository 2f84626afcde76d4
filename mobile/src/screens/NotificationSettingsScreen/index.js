import { Screen, ScrollBody } from '../../components/layout';
import { Caption, ListCard, ToggleRow } from '../../components/ui';
import { NotificationKind, Role } from '../../generated/api-enums';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useOutbox } from '../../hooks/useOutbox';
import { PermissionNotice } from './components/PermissionNotice';

const SHARED_TOGGLES = [
  {
    kind: NotificationKind.MESSAGE,
    icon: 'chatbubbles-outline',
    title: 'Messages',
    subtitle: 'When someone writes to you',
  },
  {
    kind: NotificationKind.PITCH,
    icon: 'paper-plane-outline',
    title: 'Pitches',
    subtitle: 'When one arrives or gets an answer',
  },
  {
    kind: NotificationKind.DECISION,
    icon: 'shield-checkmark-outline',
    title: 'Team decisions',
    subtitle: 'Approvals, reports and warnings',
  },
];
const COHOST_TOGGLES = [
  {
    kind: NotificationKind.QUOTE_REQUEST,
    icon: 'pricetag-outline',
    title: 'Quote requests',
    subtitle: 'When an owner asks for your price',
  },
  {
    kind: NotificationKind.LEAD,
    icon: 'home-outline',
    title: 'New leads',
    subtitle: 'Owners looking in your towns',
  },
  {
    kind: NotificationKind.REMINDER,
    icon: 'alarm-outline',
    title: 'Reminders',
    subtitle: 'Follow-ups that you set on leads',
  },
];

export function NotificationSettingsScreen() {
  const outbox = useOutbox();
  const { cohostId, roles, disabledNotificationKinds } = useCurrentUser();
  const isCohost = roles.includes(Role.COHOST) || cohostId !== null;
  const toggles = isCohost ? [...SHARED_TOGGLES, ...COHOST_TOGGLES] : SHARED_TOGGLES;

  function setIsEnabled(kind, isEnabled) {
    const otherKinds = disabledNotificationKinds.filter((disabledKind) => disabledKind !== kind);
    outbox.enqueue('updateUser', {
      disabledNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind],
    });
  }

  return (
    <Screen title="Notifications">
      <ScrollBody gap="lg">
        <PermissionNotice />
        <ListCard>
          {toggles.map(({ kind, ...rowProps }) => (
            <ToggleRow
              key={kind}
              value={!disabledNotificationKinds.includes(kind)}
              onChange={(isEnabled) => setIsEnabled(kind, isEnabled)}
              {...rowProps}
            />
          ))}
        </ListCard>
        <Caption>
          Alerts arrive while Pinekey is running. We e-mail anything still unread after ten minutes.
          Each switch covers both.
          {isCohost &&
            ' Reminders aren’t e-mailed: the phone app shows them even when it’s closed.'}
        </Caption>
      </ScrollBody>
    </Screen>
  );
}
