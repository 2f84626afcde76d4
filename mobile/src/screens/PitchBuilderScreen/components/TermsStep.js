import { useWatch } from 'react-hook-form';
import { FeeFields } from '../../../components/cohost/FeeFields';
import { CalendarField, ChoiceField, NumberField } from '../../../components/form';
import { Column, Section } from '../../../components/ui';
import { FeeModel, Service } from '../../../generated/api-enums';
import { CreatePitchLimits } from '../../../generated/api-limits';
import { countOpenings } from '../../../utils/cohost/formatCohost';

const CLEANING_OPTIONS = [
  { value: false, label: 'Included' },
  { value: true, label: 'Separate' },
  { value: null, label: 'Don’t say' },
];

export function TermsStep({ form, profile }) {
  const [feeModel, services] = useWatch({ control: form.control, name: ['feeModel', 'services'] });
  return (
    <>
      <FeeFields form={form} profile={profile} limits={CreatePitchLimits.feeValue} />
      {feeModel === FeeModel.HOURLY && (
        <NumberField
          form={form}
          name="estimatedMonthlyHours"
          label="Estimated hours"
          hint="Lets the owner compare your yearly cost."
          limits={CreatePitchLimits.estimatedMonthlyHours}
          suffix="a month"
          isOptional
        />
      )}
      <CalendarField
        form={form}
        name="availableFrom"
        label="Start date"
        hint={
          countOpenings(profile) === 0
            ? 'Your profile shows no openings, so check this date.'
            : undefined
        }
        minimumDate={new Date()}
      />
      <Section title="More terms" description="Owners compare these side by side.">
        <Column gap="xl">
          {services.includes(Service.CLEANING) && (
            <ChoiceField
              form={form}
              name="isCleaningBilledSeparately"
              label="Cleaning costs"
              options={CLEANING_OPTIONS}
              isSegmented
              isOptional
            />
          )}
          <NumberField
            form={form}
            name="setupFee"
            label="Setup fee"
            limits={CreatePitchLimits.setupFee}
            prefix="$"
            suffix="once"
            nextFieldName="noticeDays"
            isOptional
          />
          <NumberField
            form={form}
            name="noticeDays"
            label="Notice to end"
            limits={CreatePitchLimits.noticeDays}
            suffix="days"
            isInteger
            isOptional
          />
        </Column>
      </Section>
    </>
  );
}
