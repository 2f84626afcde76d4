import { useController } from 'react-hook-form';
import { Caption, Column, Icon, Row, STAR_VALUES, Touchable } from '../../../components/ui';
import { playSelectionHaptic } from '../../../platform/haptics';
import { sizes } from '../../../theme';
import { formatCount } from '../../../utils/formatText';

const RATING_LABELS = { 1: 'Poor', 2: 'Fair', 3: 'Good', 4: 'Very good', 5: 'Excellent' };

export function RatingField({ form }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'rating',
    rules: { required: 'Choose a rating.' },
  });

  function selectRating(rating) {
    playSelectionHaptic();
    field.onChange(rating);
  }

  return (
    <Column gap="xs" align="center">
      <Row gap="sm" role="radiogroup" aria-label="Rating">
        {STAR_VALUES.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            label={formatCount(rating, 'star')}
            aria-checked={rating === field.value}
            onPress={() => selectRating(rating)}
          >
            <Icon
              name={rating <= field.value ? 'star' : 'star-outline'}
              color={rating <= field.value ? 'star' : 'inputBorder'}
              size={sizes.touchTarget}
            />
          </Touchable>
        ))}
      </Row>
      {fieldState.error ? (
        <Caption color="danger" weight="semibold" role="alert">
          {fieldState.error.message}
        </Caption>
      ) : (
        <Caption weight="semibold">{RATING_LABELS[field.value] ?? 'Tap a star'}</Caption>
      )}
    </Column>
  );
}
