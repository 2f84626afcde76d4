import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { RouteName } from '../../constants/routeNames';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useIsOnline } from '../../stores/connectionStore';
import { defineStyles, tones, useTheme } from '../../theme';
import { formatTimeOrDate } from '../../utils/formatDate';
import { formatCount, joinDetails } from '../../utils/formatText';
import { Caption, Icon, Touchable } from '../ui';

function describeProblem({ isOnline, outboxItems, query }) {
  const refusedCount = outboxItems.filter((item) => item.error).length;
  const ageText =
    query?.dataUpdatedAt > 0 && `last updated ${formatTimeOrDate(query.dataUpdatedAt)}`;

  if (!isOnline) {
    const waitingText = outboxItems.length > 0 && `${outboxItems.length} waiting`;
    const detail = joinDetails(ageText, waitingText);
    return { tone: 'warning', icon: 'cloud-offline-outline', title: 'Offline', detail };
  }
  if (refusedCount > 0) {
    const title = `${formatCount(refusedCount, 'item')} didn’t send`;
    return { tone: 'danger', icon: 'alert-circle-outline', title };
  }
  if (ageText && query.error && !query.error.isRefusal && !query.isFetching) {
    return { tone: 'warning', icon: 'refresh-outline', title: 'Couldn’t refresh', detail: ageText };
  }
  return null;
}

/** Says when the screen shows cached data, or writes are waiting or refused. */
export function ConnectionBanner({ query, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const route = useRoute();
  const outboxItems = useOutboxItems();
  const problem = describeProblem({ isOnline: useIsOnline(), outboxItems, query });
  if (!problem) {
    return null;
  }

  const { foreground, background } = tones[problem.tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }, style];
  const content = (
    <>
      <Icon name={problem.icon} size={18} color={foreground} />
      <Caption color={foreground} aria-live="polite" style={styles.text}>
        <Caption color={foreground} weight="bold">
          {problem.title}
        </Caption>
        {problem.detail ? ` · ${problem.detail}` : null}
      </Caption>
    </>
  );
  if (outboxItems.length === 0 || route.name === RouteName.OUTBOX) {
    return <View style={bannerStyle}>{content}</View>;
  }
  return (
    <Touchable onPress={() => navigation.navigate(RouteName.OUTBOX)} style={bannerStyle}>
      {content}
      <Icon name="chevron-forward" size={16} color={foreground} />
    </Touchable>
  );
}

const useStyles = defineStyles(({ radius, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  text: { flex: 1 },
}));
