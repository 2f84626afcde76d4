import { ListCard, ListRow, Section } from '../../ui';

export function ReferencesSection({ references }) {
  return (
    <Section title="References" description="Only our team sees their names and contact details.">
      <ListCard>
        {references.map(({ relation, contactShared }, index) => (
          <ListRow
            key={index}
            icon="person-outline"
            title={relation}
            subtitle={contactShared ? 'Contact shared with our team' : 'No contact shared'}
          />
        ))}
      </ListCard>
    </Section>
  );
}
