import { Caption, Column, Icon, Row, TextButton } from '../../../components/ui';
import { useStyles } from '../ConversationScreen.styles';

export function PanelRow({ icon, iconColor, text, action }) {
  const styles = useStyles();
  return (
    <Row style={styles.panelRow}>
      <Icon name={icon} color={iconColor} />
      <Column isFlexible>
        <Caption color="text" weight="semibold">
          {text}
        </Caption>
      </Column>
      <Column style={styles.panelAction}>
        <TextButton label={action.label} isDisabled={action.isDisabled} onPress={action.onPress} />
      </Column>
    </Row>
  );
}
