import { CohostHeadline } from '../../../components/cohost/CohostCard';
import { PitchActions } from '../../../components/pitch/PitchActions';
import { PitchTerms } from '../../../components/pitch/PitchTerms';
import {
  Badge,
  Button,
  Caption,
  Card,
  Column,
  DefinitionList,
  Divider,
  Row,
  Text,
  TextButton,
} from '../../../components/ui';
import { PITCH_OUTCOME_BADGES } from '../../../constants/labels';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatRelativeDay } from '../../../utils/formatDate';
import { listSenderFacts } from '../../../utils/pitch/describePitchSender';
import { formatYearlyCost, MISSING_COST_LABELS } from '../../../utils/pitch/formatPitch';
import { useStyles } from '../PitchesScreen.styles';

function YearlyCost({ pitch }) {
  const styles = useStyles();
  return (
    <Row justify="space-between" isWrapping style={styles.estimate}>
      <Column gap="none" accessible>
        <Caption>Cost a year, estimated</Caption>
        {pitch.missingCostInput ? (
          <Text weight="semibold">{MISSING_COST_LABELS[pitch.missingCostInput]}</Text>
        ) : (
          <Text variant="title">{formatYearlyCost(pitch)}</Text>
        )}
      </Column>
      {pitch.isLowestCost && <Badge label="Lowest" tone="brand" />}
    </Row>
  );
}

function SenderProfile({ cohost }) {
  const navigation = useAppNavigation();
  return (
    <Column gap="xxs">
      <Divider />
      <Row justify="space-between">
        <Text weight="bold">About them</Text>
        <TextButton
          label="Full profile"
          onPress={() => navigation.navigate(RouteName.COHOST, { cohostId: cohost.id })}
        />
      </Row>
      <DefinitionList entries={listSenderFacts(cohost)} />
    </Column>
  );
}

/** @param {{ pitch: import('../../../generated/api-types').ReceivedPitchDto }} props */
export function ReceivedPitchCard({ pitch, isNew, isSeeking }) {
  const navigation = useAppNavigation();
  const { cohost, isCohostListed, conversationId } = pitch;
  const badge = isNew ? { label: 'New', tone: 'warning' } : PITCH_OUTCOME_BADGES[pitch.status];

  return (
    <Card>
      <Row gap="sm">
        {badge && <Badge {...badge} />}
        <Caption>{formatRelativeDay(pitch.createdAt)}</Caption>
      </Row>
      {isCohostListed ? (
        <CohostHeadline cohost={cohost} fee={pitch} />
      ) : (
        <Column gap="xxs">
          <Text variant="heading">{cohost.businessName}</Text>
          <Caption>No longer on Pinekey</Caption>
        </Column>
      )}
      <Text selectable>{pitch.body}</Text>
      <YearlyCost pitch={pitch} />
      <PitchTerms pitch={pitch} includesFee={!isCohostListed} />
      <Column gap="sm">
        <Button
          label="Open chat"
          icon="chatbubble-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate(RouteName.CONVERSATION, { conversationId })}
        />
        {/* The list recycles cards; the key keeps one pitch's request state from another. */}
        <PitchActions
          key={pitch.id}
          pitch={pitch}
          cohostName={cohost.businessName}
          isAcceptDisabled={!isSeeking}
        />
      </Column>
      {isCohostListed && <SenderProfile cohost={cohost} />}
    </Card>
  );
}
