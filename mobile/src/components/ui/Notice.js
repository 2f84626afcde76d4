import { defineStyles, tones, useTheme } from '../../theme';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

/** A tinted message inside a screen, with an optional `action` of `{ label, onPress }`. */
export function Notice({ title, message, icon = 'information-circle', tone = 'neutral', action }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <Row
      align="flex-start"
      style={[styles.notice, action && styles.withAction, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Column gap="xxs" align="flex-start" isFlexible>
        {Boolean(title) && (
          <Text weight="bold" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Caption color="text">{message}</Caption>}
        {action && <TextButton color={foreground} {...action} />}
      </Column>
    </Row>
  );
}

const useStyles = defineStyles(({ radius, spacing }) => ({
  notice: { padding: 14, borderRadius: radius.md },
  withAction: { paddingBottom: spacing.xxs },
}));
