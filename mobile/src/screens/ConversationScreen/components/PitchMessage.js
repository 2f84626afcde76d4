import { DefinitionList } from '../../../components/pitch/DefinitionList';
import { PitchActions } from '../../../components/pitch/PitchActions';
import { Badge, BadgeRow, Card, Divider, Row, Text } from '../../../components/ui';
import { PITCH_OUTCOME_BADGES } from '../../../constants/labels';
import { usePitchReadReceipts } from '../../../hooks/useReceivedPitches';
import { listPitchTerms } from '../../../utils/formatPitch';
import { useStyles } from '../ConversationScreen.styles';

export function PitchMessage({ pitch, conversation }) {
  const styles = useStyles();
  const [feeTerm, ...otherTerms] = listPitchTerms(pitch);
  usePitchReadReceipts([pitch]);

  return (
    <Card style={styles.card}>
      <Row justify="space-between" isWrapping>
        <Badge label="Pitch" tone="brand" />
        <Text variant="heading">{feeTerm.value}</Text>
      </Row>
      {pitch.body !== '' && <Text selectable>{pitch.body}</Text>}
      <Divider />
      <DefinitionList entries={otherTerms} />
      {!pitch.isOpen && (
        <BadgeRow>
          <Badge {...PITCH_OUTCOME_BADGES[pitch.status]} />
        </BadgeRow>
      )}
      <PitchActions pitch={pitch} cohostName={conversation.otherParty.name} />
    </Card>
  );
}
