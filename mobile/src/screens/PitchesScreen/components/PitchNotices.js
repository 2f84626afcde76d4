import { Caption, Icon, Notice, Row } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { CostInput } from '../../../generated/api-enums';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatMoney } from '../../../utils/formatText';

/** What stops the owner from accepting or pricing `openPitches`, each with its fix. */
export function PitchNotices({ property, openPitches }) {
  const navigation = useAppNavigation();
  const buildAction = (label, routeName) => ({
    label,
    onPress: () => navigation.navigate(routeName, { propertyId: property.id }),
  });

  return (
    <>
      {!property.isSeeking && openPitches.length > 0 && (
        <Notice
          tone="warning"
          icon="pause-circle"
          title="Your search is paused"
          message="You can still chat and decline. Resume it to accept a pitch."
          action={buildAction('Resume search', RouteName.PUBLISH_PROPERTY)}
        />
      )}
      {openPitches.some((pitch) => pitch.missingCostInput === CostInput.REVENUE) && (
        <Notice
          tone="brand"
          icon="calculator"
          title="See what a percentage would cost"
          message="Add your yearly revenue, or your best guess. Your card shows only a $10k range."
          action={buildAction('Add revenue', RouteName.PROPERTY_EDITOR)}
        />
      )}
    </>
  );
}

export function EstimateFootnote({ property: { revenue12m } }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="lock-closed-outline" size={16} color="textSubtle" />
      <Caption>
        {revenue12m
          ? `Based on your ${formatMoney(revenue12m)} revenue, without`
          : 'Estimated without'}{' '}
        setup fees or separately billed cleaning. Only you see this.
      </Caption>
    </Row>
  );
}
