import { PitchActions } from '../../../components/pitch/PitchActions';
import { PitchTerms } from '../../../components/pitch/PitchTerms';
import { Card, Section } from '../../../components/ui';
import { PitchStatus } from '../../../generated/api-enums';
import { formatDate } from '../../../utils/formatDate';
import { joinDetails } from '../../../utils/formatText';

export function OpenPitch({ pitch }) {
  const description = joinDetails(
    `Sent ${formatDate(pitch.createdAt)}`,
    pitch.status === PitchStatus.READ ? 'read by the owner' : 'not read yet',
  );
  return (
    <Section title="Your pitch" description={description}>
      <Card>
        <PitchTerms pitch={pitch} />
        <PitchActions pitch={pitch} />
      </Card>
    </Section>
  );
}
