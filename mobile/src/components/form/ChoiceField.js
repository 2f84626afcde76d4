import { useController } from 'react-hook-form';
import { validateChoice } from '../../utils/form/fieldRules';
import { ChipGroup, SegmentedControl } from '../ui';
import { FieldFrame } from './FieldFrame';

/** Chips, with multiple choice when the field's value is an array, or a segmented control. */
export function ChoiceField({ form, name, label, hint, isOptional, limits, options, isSegmented }) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: (value) => validateChoice(value, { isRequired: !isOptional, ...limits }) },
  });
  const Control = isSegmented ? SegmentedControl : ChipGroup;
  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <Control label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
