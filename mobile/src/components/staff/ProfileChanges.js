import { PROFILE_FIELD_LABELS } from '../../constants/staffLabels';
import { defineStyles, tones, useTheme } from '../../theme';
import { Column, Text } from '../ui';
import { ProfileEntries } from './ProfileEntries';

function FieldValue({ label, tone, entries }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column gap="xs" style={[styles.value, { backgroundColor: colors[tone.background] }]}>
      <Text variant="label" color={tone.foreground}>
        {label}
      </Text>
      {entries.length > 0 ? (
        <ProfileEntries entries={entries} />
      ) : (
        <Text color="textSubtle">None</Text>
      )}
    </Column>
  );
}

/** @param {{ changes: import('../../generated/api-types').ProfileChangeDto[] }} props */
export function ProfileChanges({ changes }) {
  const styles = useStyles();
  return changes.map(({ field, before, after }) => (
    <Column key={field} gap="sm">
      <Text variant="caption" weight="bold">
        {PROFILE_FIELD_LABELS[field]}
      </Text>
      <Column gap="xxs" style={styles.comparison}>
        <FieldValue label="Before" tone={tones.neutral} entries={before} />
        <FieldValue label="After" tone={tones.brand} entries={after} />
      </Column>
    </Column>
  ));
}

const useStyles = defineStyles(({ radius, spacing }) => ({
  comparison: { borderRadius: radius.md, overflow: 'hidden' },
  value: { padding: spacing.md },
}));
