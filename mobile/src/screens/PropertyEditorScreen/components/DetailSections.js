import { useWatch } from 'react-hook-form';
import { ChoiceField, NumberField, TextField } from '../../../components/form';
import { Section } from '../../../components/ui';
import { SERVICE_OPTIONS } from '../../../constants/labels';
import { PropertyStatus } from '../../../generated/api-enums';
import { CreatePropertyLimits as limits } from '../../../generated/api-limits';

export function NeedsSection({ form, property }) {
  const privacy = useWatch({ control: form.control, name: 'privacy' }) ?? property;
  const isOptional = property?.status !== PropertyStatus.SEEKING;
  return (
    <Section
      title="What you need"
      description={isOptional && 'You can save without these, and add them before you publish.'}
    >
      <ChoiceField
        form={form}
        name="servicesNeeded"
        label="Services"
        options={SERVICE_OPTIONS}
        isOptional={isOptional}
      />
      <TextField
        form={form}
        name="brief"
        label="Brief"
        placeholder="What would a great co-host take off your plate?"
        hint={
          privacy.isPrivate
            ? 'Co-hosts read this. Leave out anything that identifies you or the home.'
            : 'Co-hosts read this. Leave out your phone and e-mail.'
        }
        limits={limits.brief}
        isOptional={isOptional}
        multiline
      />
    </Section>
  );
}

export const PerformanceSection = ({ form }) => (
  <Section
    title="The last 12 months"
    description="Co-hosts see only a range, such as $60k–$70k. We use your revenue to estimate what each pitch would cost you."
  >
    <NumberField
      form={form}
      name="revenue12m"
      label="Revenue"
      prefix="$"
      limits={limits.revenue12m}
      isOptional
      nextFieldName="occupancyPct"
    />
    <NumberField
      form={form}
      name="occupancyPct"
      label="Occupancy"
      suffix="%"
      limits={limits.occupancyPct}
      isOptional
    />
  </Section>
);
