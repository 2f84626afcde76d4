import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { defineStyles } from '../../theme';
import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A line of a menu or settings list. With `onPress` it is a button that ends in a chevron,
 * unless `trailing` replaces the chevron; pass null for nothing. `detail` is a text or a badge
 * at the end of the line, or below the title when the text is large.
 */
export function ListRow({
  title,
  subtitle,
  detail,
  icon,
  leading,
  trailing,
  color = 'text',
  onPress,
  ...props
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <Column gap="none" isFlexible>
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
        {isLargeText && <Row>{detail}</Row>}
      </Column>
      {!isLargeText && detail}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...props}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="textSubtle" />}
    </Touchable>
  );
}

/** A card that separates its rows with dividers. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card isFlush style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = defineStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
}));
