import { EmptyState, Screen, ScrollBody } from '../../../components/layout';
import { SCREEN_PROPS } from '../screenProps';

export function PitchUnavailable({ lead, onChangeLead }) {
  return (
    <Screen {...SCREEN_PROPS}>
      <ScrollBody>
        <EmptyState
          subject="signpost"
          title="You can’t pitch this one"
          message={lead.pitchRefusalReason}
          action={{ label: 'Choose another lead', onPress: onChangeLead }}
        />
      </ScrollBody>
    </Screen>
  );
}
