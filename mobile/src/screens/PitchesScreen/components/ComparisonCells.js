import { View } from 'react-native';
import { Avatar, Badge, Button, Caption, Icon, Row, Text, Touchable } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStyles } from '../PitchesScreen.styles';

const MIN_LARGE_COST_WIDTH = 100;

const RENDERER_BY_KIND = {
  text: (text) => (
    <Caption color="text" weight="semibold" align="center">
      {text}
    </Caption>
  ),
  cost: (text, width) => (
    <Text
      variant={width < MIN_LARGE_COST_WIDTH ? 'heading' : 'title'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </Text>
  ),
  missing: (text) => <Caption align="center">{text}</Caption>,
  included: () => <Icon name="checkmark-circle" color="brand" />,
  excluded: () => <Icon name="remove-outline" color="textSubtle" />,
};

export function CohostCell({ cohost, width }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      label={`View the profile of ${cohost.businessName}`}
      onPress={() => navigation.navigate(RouteName.COHOST, { cohostId: cohost.id })}
      style={[styles.cell, styles.headerCell, { width }]}
    >
      <Avatar name={cohost.businessName} imageUrl={cohost.logoUrl} size={44} />
      <Caption color="text" weight="bold" align="center" numberOfLines={3}>
        {cohost.businessName}
      </Caption>
    </Touchable>
  );
}

/** A screen reader has no table headers on a phone, so the label names the row and the column. */
export function ValueCell({ cell: { kind, text, isLowest }, rowLabel, cohost, width }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${rowLabel}, ${cohost.businessName}: ${text}${isLowest ? ', lowest' : ''}`}
      style={[styles.cell, { width }]}
    >
      {RENDERER_BY_KIND[kind](text, width)}
      {isLowest && <Badge label="Lowest" tone="brand" />}
    </View>
  );
}

export function ChatCell({ pitch: { cohost, conversationId }, width }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Row style={[styles.cell, { width }]}>
      <Button
        label="Open chat"
        aria-label={`Open chat with ${cohost.businessName}`}
        isCompact
        isFlexible
        onPress={() => navigation.navigate(RouteName.CONVERSATION, { conversationId })}
      />
    </Row>
  );
}
