import { Caption, Column, Row, Text } from '../ui';

export const FieldError = ({ message }) => (
  <Caption color="danger" weight="semibold" role="alert">
    {message}
  </Caption>
);

/** The label above a control, and the hint or error below it. */
export function FieldFrame({ label, isOptional, hint, errorMessage, counterText, children }) {
  const footnote = errorMessage ?? hint;
  return (
    <Column gap="sm">
      {Boolean(label) && (
        <Text variant="caption" weight="bold">
          {label}
          {isOptional && <Caption> (optional)</Caption>}
        </Text>
      )}
      {children}
      {Boolean(footnote || counterText) && (
        <Row align="flex-start">
          <Column isFlexible>
            {errorMessage ? <FieldError message={errorMessage} /> : <Caption>{hint}</Caption>}
          </Column>
          {Boolean(counterText) && <Caption>{counterText}</Caption>}
        </Row>
      )}
    </Column>
  );
}
