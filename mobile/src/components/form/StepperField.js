import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { playSelectionHaptic } from '../../platform/haptics';
import { IconButton, ListRow, Row, Text } from '../ui';
import { FieldFrame } from './FieldFrame';

/** A row with minus and plus buttons, for a small count between `limits.minimum` and `maximum`. */
export function StepperField({ form, name, label, hint, limits, step = 1 }) {
  const { field, fieldState } = useController({ control: form.control, name });

  function changeValue(delta) {
    playSelectionHaptic();
    field.onChange(Math.min(Math.max(field.value + delta, limits.minimum), limits.maximum));
  }

  const stepper = (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        variant="outlined"
        isDisabled={field.value <= limits.minimum}
        onPress={() => changeValue(-step)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {field.value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        variant="outlined"
        isDisabled={field.value >= limits.maximum}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
  return (
    <FieldFrame errorMessage={fieldState.error?.message}>
      <ListRow title={label} subtitle={hint} trailing={stepper} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36 } });
