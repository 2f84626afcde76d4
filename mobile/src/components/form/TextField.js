import { useController } from 'react-hook-form';
import { validateText } from '../../utils/form/fieldRules';
import { formatNumber } from '../../utils/formatText';
import { FieldError, FieldFrame } from './FieldFrame';
import { MarkedQuote } from './MarkedQuote';
import { buildReturnKeyProps } from './returnKeyProps';
import { TextBox } from './TextBox';

/**
 * A text field of a react-hook-form `form`. Like every field, it is required unless `isOptional`,
 * and takes its `limits` from generated/api-limits.js. Text past a limit is kept and flagged.
 * `validate(text)` is a further rule, which returns its message or undefined.
 */
export function TextField({
  form,
  name,
  label,
  hint,
  isOptional,
  limits,
  validate,
  nextFieldName,
  ...inputProps
}) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: {
      validate: (value) =>
        validateText(value ?? '', { isRequired: !isOptional, ...limits }) ??
        validate?.(value ?? ''),
    },
  });
  const text = field.value ?? '';
  const { message, markedTexts } = fieldState.error ?? {};
  const hasMarkedText = markedTexts?.length > 0;
  const hasCounter = inputProps.multiline && limits?.maxLength;

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={hasMarkedText ? undefined : message}
      counterText={
        hasCounter && `${formatNumber([...text].length)} / ${formatNumber(limits.maxLength)}`
      }
    >
      {/* Below a tall box, the keyboard or the footer would cover the explanation. */}
      {hasMarkedText && (
        <>
          <FieldError message={message} />
          <MarkedQuote text={text} markedTexts={markedTexts} />
        </>
      )}
      <TextBox
        ref={field.ref}
        label={label}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...buildReturnKeyProps(form, nextFieldName)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
