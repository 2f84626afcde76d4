import { VersionGate } from '../../../components/staff/VersionGate';
import { Badge, Caption, Card, Column, Row, Text, Touchable } from '../../../components/ui';
import { joinDetails } from '../../../utils/formatText';
import { describeItemAge } from '../../../utils/staff/staffQueue';
import { useStyles } from '../StaffConsoleScreen.styles';

export function QueueCard({
  leading,
  title,
  subtitle,
  submittedAt,
  isExpanded,
  onToggle,
  children,
  ...gateProps
}) {
  const styles = useStyles();
  const age = describeItemAge(submittedAt);
  return (
    <Card isFlush>
      <Touchable
        label={title}
        accessibilityHint={joinDetails(subtitle, `Waiting ${age.label}`)}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.cardHeader}
      >
        <Row>
          {leading}
          <Column gap="xxs" isFlexible>
            <Row gap="xs" justify="space-between" isWrapping>
              <Text variant="heading">{title}</Text>
              <Badge {...age} />
            </Row>
            <Caption>{subtitle}</Caption>
          </Column>
        </Row>
      </Touchable>
      {isExpanded && (
        <Column style={styles.cardBody}>
          <VersionGate {...gateProps}>{children}</VersionGate>
        </Column>
      )}
    </Card>
  );
}
