import { useNavigation } from '@react-navigation/native';
import { Button, Card, Notice, Text } from '../../../components/ui';
import { TEAM_NOTICE_PATH } from '../../../constants/notifications';
import { RouteName } from '../../../constants/routeNames';
import {
  useMarkNotificationsRead,
  useUnreadNotifications,
} from '../../../hooks/notification/useUnreadNotifications';
import { showErrorToast } from '../../../services/toasts';

/** Warnings and report outcomes, until the user dismisses them. */
export function TeamNotices() {
  const navigation = useNavigation();
  const notices = useUnreadNotifications().filter(({ path }) => path === TEAM_NOTICE_PATH);
  const markRead = useMarkNotificationsRead();
  if (notices.length === 0) {
    return null;
  }

  const buildPropertyAction = (propertyId) => ({
    label: 'Open property',
    onPress: () => navigation.navigate(RouteName.PROPERTY, { propertyId }),
  });

  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>
        Updates for you
      </Text>
      {notices.map(({ id, title, body, propertyId }) => (
        <Notice
          key={id}
          tone="warning"
          title={title}
          message={body}
          action={propertyId && buildPropertyAction(propertyId)}
        />
      ))}
      <Button
        label="Got it"
        variant="secondary"
        isCompact
        isLoading={markRead.isPending}
        onPress={() => markRead.mutate(TEAM_NOTICE_PATH, { onError: showErrorToast })}
      />
    </Card>
  );
}
