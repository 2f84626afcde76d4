import { TIER_LABELS, toOptions } from '../../constants/labels';
import { CreatePropertyLimits as limits } from '../../generated/api-limits';
import { ChoiceField, StepperField, TextField } from '../form';
import { ListCard, Section } from '../ui';

const TIER_OPTIONS = toOptions(TIER_LABELS);

export const HomeSection = ({ form }) => (
  <Section title="The home">
    <ListCard>
      <StepperField form={form} name="bedrooms" label="Bedrooms" limits={limits.bedrooms} />
      <StepperField form={form} name="baths" label="Baths" limits={limits.baths} step={0.5} />
      <StepperField form={form} name="sleeps" label="Sleeps" limits={limits.sleeps} />
    </ListCard>
    <ChoiceField form={form} name="tier" label="Tier" options={TIER_OPTIONS} isSegmented />
    <TextField
      form={form}
      name="listingUrl"
      label="Listing link"
      placeholder="airbnb.com/rooms/123"
      isOptional
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
    />
  </Section>
);
