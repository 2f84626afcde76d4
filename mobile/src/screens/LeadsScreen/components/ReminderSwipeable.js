import { useEffect, useRef } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text, Touchable } from '../../../components/ui';
import { playSelectionHaptic } from '../../../platform/haptics';
import { useStyles } from '../LeadsScreen.styles';

/** Reveals a Remind action on a swipe to the left. */
export function ReminderSwipeable({ lead, onRemind, onSwipedChange, children }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);

  // The list recycles a row for another lead, which must not inherit its open state.
  useEffect(() => {
    swipeableRef.current.reset();
    onSwipedChange(false);
  }, [lead.propertyId, onSwipedChange]);

  function handleRemind() {
    swipeableRef.current.close();
    onRemind();
  }

  // Screen readers and keyboards use the card's own reminder button.
  const renderAction = () => (
    <Touchable aria-hidden tabIndex={-1} onPress={handleRemind} style={styles.swipeAction}>
      <Icon name="alarm" size={22} color="onBrand" />
      <Text variant="caption" weight="bold" color="onBrand">
        Remind
      </Text>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={lead.canSetReminder}
      renderRightActions={renderAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableClose={() => onSwipedChange(false)}
      onSwipeableWillOpen={playSelectionHaptic}
      containerStyle={styles.swipeable}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
