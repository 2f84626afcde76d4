import { Button, Caption, Column, IconButton, Row, Text } from '../../../components/ui';
import { FEE_UNIT_LABELS } from '../../../constants/labels';
import { RouteName } from '../../../constants/routeNames';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatFeeAmount } from '../../../utils/cohost/formatCohost';
import { useStyles } from '../CohostScreen.styles';

export function ContactFooter({ cohost }) {
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const params = { cohostId: cohost.id };

  return (
    <Row gap="sm">
      <Column gap="none" accessible style={styles.footerFee}>
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          {formatFeeAmount(cohost)}
        </Text>
        <Caption maxFontSizeMultiplier={1.3}>{FEE_UNIT_LABELS[cohost.feeModel]}</Caption>
      </Column>
      <IconButton
        icon="chatbubble-outline"
        label="Message"
        variant="square"
        onPress={() => navigate(RouteName.MESSAGE_COHOST, params)}
      />
      <Button
        label="Request quote"
        isFlexible
        onPress={() => navigate(RouteName.REQUEST_QUOTE, params)}
      />
    </Row>
  );
}
