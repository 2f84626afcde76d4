import { listProfileFacts } from '../../../utils/cohost/describeCohost';
import { ListCard, ListRow, Section } from '../../ui';

export function FactsSection({ cohost }) {
  return (
    <Section title="Good to know">
      <ListCard>
        {listProfileFacts(cohost).map((fact) => (
          <ListRow key={fact.icon} {...fact} />
        ))}
      </ListCard>
    </Section>
  );
}
