import { useState } from 'react';
import { useController } from 'react-hook-form';
import { validateNumber } from '../../utils/form/fieldRules';
import { parseNumber } from '../../utils/form/parseNumber';
import { formatNumber } from '../../utils/formatText';
import { Text } from '../ui';
import { FieldFrame } from './FieldFrame';
import { buildReturnKeyProps } from './returnKeyProps';
import { TextBox } from './TextBox';

const formatValue = (value) => (value === null ? '' : formatNumber(value));
const renderUnit = (unit) => unit && <Text color="textSubtle">{unit}</Text>;

/** A field whose value is a number, or null while blank. It accepts `$64,000` and `18%`. */
export function NumberField({
  form,
  name,
  label,
  hint,
  isOptional,
  isInteger,
  limits,
  prefix,
  suffix,
  nextFieldName,
  ...inputProps
}) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: {
      validate: (value) => validateNumber(value, { isRequired: !isOptional, isInteger, ...limits }),
    },
  });
  const value = field.value ?? null;
  const [typedText, setTypedText] = useState('');

  function handleChangeText(text) {
    setTypedText(text);
    field.onChange(parseNumber(text));
  }

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <TextBox
        ref={field.ref}
        label={label}
        // The typed text stays as it is until the form sets another value.
        value={Object.is(parseNumber(typedText), value) ? typedText : formatValue(value)}
        onChangeText={handleChangeText}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        inputMode={isInteger ? 'numeric' : 'decimal'}
        leading={renderUnit(prefix)}
        trailing={renderUnit(suffix)}
        {...buildReturnKeyProps(form, nextFieldName)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
