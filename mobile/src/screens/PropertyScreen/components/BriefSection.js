import { ServiceChips } from '../../../components/cohost/ServiceChips';
import { Section, Text, TextButton } from '../../../components/ui';

export function BriefSection({ property, onEdit }) {
  const { brief, servicesNeeded } = property;
  return (
    <Section
      title="What you need"
      accessory={<TextButton label="Edit" aria-label="Edit what you need" onPress={onEdit} />}
    >
      <Text color={brief ? 'text' : 'textSubtle'}>
        {brief || 'Write a short brief, so co-hosts know how they can help.'}
      </Text>
      {servicesNeeded.length > 0 && <ServiceChips services={servicesNeeded} />}
    </Section>
  );
}
