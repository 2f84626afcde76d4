import { View } from 'react-native';
import { defineStyles } from '../../theme';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';

/** The progress bar and title of a wizard step. `stepNumber` starts at 1. */
export function StepHeader({ stepNumber, stepCount, title, description }) {
  const styles = useStyles();
  return (
    <Column>
      <Row gap="xs" aria-hidden>
        {Array.from({ length: stepCount }, (value, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
        ))}
      </Row>
      <Column gap="xxs">
        <Caption>
          Step {stepNumber} of {stepCount}
        </Caption>
        <Text variant="display" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(description) && <Text color="textSubtle">{description}</Text>}
      </Column>
    </Column>
  );
}

const useStyles = defineStyles(({ colors, radius }) => ({
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.brand },
}));
