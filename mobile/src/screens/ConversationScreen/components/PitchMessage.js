import { PitchActions } from '../../../components/pitch/PitchActions';
import { PitchTerms } from '../../../components/pitch/PitchTerms';
import { Badge, BadgeRow, Card, Divider, Row, Text } from '../../../components/ui';
import { PITCH_OUTCOME_BADGES } from '../../../constants/labels';
import { usePitchReadReceipts } from '../../../hooks/pitch/usePitchReadReceipts';
import { formatFee } from '../../../utils/cohost/formatCohost';
import { useStyles } from '../ConversationScreen.styles';

export function PitchMessage({ pitch, conversation }) {
  const styles = useStyles();
  usePitchReadReceipts([pitch]);

  return (
    <Card style={styles.card}>
      <Row justify="space-between" isWrapping>
        <Badge label="Pitch" tone="brand" />
        <Text variant="heading">{formatFee(pitch)}</Text>
      </Row>
      {pitch.body !== '' && <Text selectable>{pitch.body}</Text>}
      <Divider />
      <PitchTerms pitch={pitch} includesFee={false} />
      {!pitch.isOpen && (
        <BadgeRow>
          <Badge {...PITCH_OUTCOME_BADGES[pitch.status]} />
        </BadgeRow>
      )}
      <PitchActions pitch={pitch} cohostName={conversation.otherParty.name} />
    </Card>
  );
}
