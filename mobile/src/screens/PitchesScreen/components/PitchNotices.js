import { useState } from 'react';
import { Caption, Icon, Notice, Row } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { CostInput } from '../../../generated/api-enums';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatMoney } from '../../../utils/formatText';
import { RevenueSheet } from './RevenueSheet';

/** What stops the owner from accepting or pricing `openPitches`, each with its fix. */
export function PitchNotices({ property, openPitches }) {
  const navigation = useAppNavigation();
  const [isRevenueSheetOpen, setIsRevenueSheetOpen] = useState(false);
  const openPreview = () =>
    navigation.navigate(RouteName.PUBLISH_PROPERTY, { propertyId: property.id });

  return (
    <>
      {!property.isSeeking && openPitches.length > 0 && (
        <Notice
          tone="warning"
          icon="pause-circle"
          title="Your search is paused"
          message="You can still chat and decline. Resume it to accept a pitch."
          action={{ label: 'Resume search', onPress: openPreview }}
        />
      )}
      {openPitches.some((pitch) => pitch.missingCostInput === CostInput.REVENUE) && (
        <Notice
          tone="brand"
          icon="calculator"
          title="See what a percentage would cost"
          message="We need your yearly revenue to turn a percentage into dollars."
          action={{ label: 'Add revenue', onPress: () => setIsRevenueSheetOpen(true) }}
        />
      )}
      <RevenueSheet
        property={property}
        isOpen={isRevenueSheetOpen}
        onClose={() => setIsRevenueSheetOpen(false)}
      />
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
