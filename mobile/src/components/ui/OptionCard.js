import { playSelectionHaptic } from '../../platform/haptics';
import { defineStyles } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

/** A radio button with room for a picture and an explanation. */
export function OptionCard({ title, subtitle, leading, isSelected, onSelect, isDisabled }) {
  const styles = useStyles();

  function selectOption() {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Card
      role="radio"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={selectOption}
      style={isSelected && styles.selected}
    >
      <Row>
        {leading}
        <Column gap="xxs" isFlexible>
          <Text variant="heading">{title}</Text>
          {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
        </Column>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'brand' : 'inputBorder'}
        />
      </Row>
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  selected: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
}));
