import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { Caption, Card, Column, IconButton, Row } from '../../../components/ui';
import { buildComparisonRows } from '../../../utils/pitch/pitchComparison';
import { computeTableLayout, MAX_LABEL_SCALE } from '../computeTableLayout';
import { useStyles } from '../PitchesScreen.styles';
import { ChatCell, CohostCell, ValueCell } from './ComparisonCells';

// The label is inside its row, so both have one height at any text size. Translating it by the
// scroll offset keeps it fixed while the cells pass under it.
function TableRow({ label, labelWidth, endPadding, scrollOffset, isHeader, children }) {
  const styles = useStyles();
  const fixedPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollOffset.value }],
  }));
  return (
    <View style={[styles.tableRow, { paddingRight: endPadding }, !isHeader && styles.separatedRow]}>
      <Animated.View style={[styles.labelCell, { width: labelWidth }, fixedPosition]}>
        <Caption maxFontSizeMultiplier={MAX_LABEL_SCALE}>{label}</Caption>
      </Animated.View>
      {children}
    </View>
  );
}

export function ComparisonTable({ pitches, servicesNeeded }) {
  const { labelWidth, columnWidth, endPadding, isScrollable } = computeTableLayout(
    useWindowDimensions(),
    pitches.length,
  );
  const scrollViewRef = useRef(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.value = event.contentOffset.x;
  });
  const rowProps = { labelWidth, endPadding, scrollOffset };

  function scrollByColumns(columnCount) {
    const columnIndex = Math.round(scrollOffset.value / columnWidth) + columnCount;
    scrollViewRef.current.scrollTo({ x: Math.max(columnIndex, 0) * columnWidth });
  }

  return (
    <>
      {isScrollable && (
        <Row gap="sm">
          <Column isFlexible>
            <Caption>{pitches.length} open pitches</Caption>
          </Column>
          <IconButton
            icon="chevron-back"
            label="Previous pitch"
            variant="outlined"
            onPress={() => scrollByColumns(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next pitch"
            variant="outlined"
            onPress={() => scrollByColumns(1)}
          />
        </Row>
      )}
      <Card isFlush>
        <Animated.ScrollView
          ref={scrollViewRef}
          horizontal
          bounces={false}
          overScrollMode="never"
          snapToInterval={columnWidth}
          decelerationRate="fast"
          onScroll={handleScroll}
        >
          <View>
            <TableRow {...rowProps} isHeader>
              {pitches.map(({ id, cohost }) => (
                <CohostCell key={id} cohost={cohost} width={columnWidth} />
              ))}
            </TableRow>
            {buildComparisonRows(pitches, servicesNeeded).map(({ label, cells }) => (
              <TableRow key={label} {...rowProps} label={label}>
                {pitches.map(({ id, cohost }, index) => (
                  <ValueCell
                    key={id}
                    cell={cells[index]}
                    rowLabel={label}
                    cohost={cohost}
                    width={columnWidth}
                  />
                ))}
              </TableRow>
            ))}
            <TableRow {...rowProps}>
              {pitches.map((pitch) => (
                <ChatCell key={pitch.id} pitch={pitch} width={columnWidth} />
              ))}
            </TableRow>
          </View>
        </Animated.ScrollView>
      </Card>
    </>
  );
}
