import { StyleSheet } from 'react-native';
import { sizes, typography } from '../../theme';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

/** A titled part of a screen. `accessory` sits at the end of the title's line. */
export function Section({ title, description, accessory, children }) {
  return (
    <Column>
      <Column gap="xxs">
        <Row justify="space-between" style={accessory && styles.rowWithAccessory}>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {accessory}
        </Row>
        {Boolean(description) && <Caption>{description}</Caption>}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A button's touch target overlaps the gaps, so that all section titles are spaced alike.
  rowWithAccessory: {
    minHeight: sizes.touchTarget,
    marginVertical: (typography.title.lineHeight - sizes.touchTarget) / 2,
  },
});
