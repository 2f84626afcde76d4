import { RouteName } from '../../constants/routeNames';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { defineStyles } from '../../theme';
import { formatCount, joinDetails } from '../../utils/formatText';
import { Avatar, Column, Icon, Row, Text, Touchable } from '../ui';

/** Who pitched, how many pitches are new, and the way to them. `isInset` is for use in a card. */
export function PitchesStrip({ property, isInset }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const countText = formatCount(property.pitchCount, 'pitch', 'pitches');
  const newText = property.newPitchCount > 0 && `${property.newPitchCount} new`;
  return (
    <Touchable
      label={joinDetails(`${countText} for ${property.title}`, newText)}
      onPress={() => navigation.navigate(RouteName.PITCHES, { propertyId: property.id })}
      style={[styles.strip, isInset && styles.inset]}
    >
      <Row gap="xs">
        {property.latestPitchCohosts.slice(0, isNarrow ? 1 : undefined).map((cohost) => (
          <Avatar key={cohost.id} name={cohost.businessName} imageUrl={cohost.logoUrl} size={30} />
        ))}
      </Row>
      <Column isFlexible>
        <Text>
          <Text weight="bold">{countText}</Text>
          {newText && ` · ${newText}`}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  strip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  inset: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
}));
