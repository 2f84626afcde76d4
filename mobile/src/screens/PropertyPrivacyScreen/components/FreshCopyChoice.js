import { OptionCard, Section } from '../../../components/ui';

export const FreshCopyChoice = ({ isSelected, onChange }) => (
  <Section
    title="This search was public"
    description="Co-hosts may have seen it by name, and could recognize it once it’s private."
  >
    <OptionCard
      title="Start a fresh copy"
      subtitle="Safest. Closes this search and makes a private draft. Reword the brief and wait a few days before you publish it."
      isSelected={isSelected}
      onSelect={() => onChange(true)}
    />
    <OptionCard
      title="Keep this search"
      subtitle="Your pitches stay open, but anyone who saw it can tell it’s yours."
      isSelected={!isSelected}
      onSelect={() => onChange(false)}
    />
  </Section>
);
