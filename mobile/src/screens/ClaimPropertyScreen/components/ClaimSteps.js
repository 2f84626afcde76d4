import { ListCard, ListRow, Section } from '../../../components/ui';

const STEPS = [
  {
    icon: 'search-outline',
    title: 'Find your rental',
    subtitle: 'Our team may have listed it already. Any part of the address will do.',
  },
  {
    icon: 'document-text-outline',
    title: 'Show that it’s yours',
    subtitle: 'A person checks each claim. The property stays locked until then.',
  },
  {
    icon: 'key-outline',
    title: 'Take it from there',
    subtitle: 'It becomes a draft that co-hosts can’t find until you publish it.',
  },
];

export function ClaimSteps() {
  return (
    <Section title="How claiming works">
      <ListCard>
        {STEPS.map((step) => (
          <ListRow key={step.title} {...step} />
        ))}
      </ListCard>
    </Section>
  );
}
