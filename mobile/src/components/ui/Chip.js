import { View } from 'react-native';
import { defineStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A pill-shaped label. ChipGroup makes chips selectable. */
export function Chip({ label, icon, isSelected }) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <View style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
