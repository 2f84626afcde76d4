import { View } from 'react-native';
import { defineStyles } from '../../../theme';
import { listProfileStats } from '../../../utils/cohost/describeCohost';
import { formatReplyTime, formatTownSummary } from '../../../utils/cohost/formatCohost';
import { Avatar, Badge, BadgeRow, buildTileShape, Column, StatCard, Text } from '../../ui';
import { InsuranceBadge } from '../InsuranceBadge';

const LOGO_SIZE = 72;
export const LOGO_FRAME_SIZE = 80;

export function ProfileSummary({ cohost }) {
  const styles = useStyles();
  return (
    <Column>
      <View style={styles.logoFrame}>
        <Avatar name={cohost.businessName} imageUrl={cohost.logoUrl} size={LOGO_SIZE} />
      </View>
      <Column gap="xxs">
        <Text variant="display" role="heading">
          {cohost.businessName}
        </Text>
        <Text color="textSubtle">{formatTownSummary(cohost.townIds)}</Text>
      </Column>
      <BadgeRow>
        {cohost.verified && <Badge label="Verified" icon="checkmark-circle" tone="brand" />}
        <InsuranceBadge status={cohost.insuranceStatus} />
        {cohost.medianReplyMinutes !== null && (
          <Badge label={formatReplyTime(cohost.medianReplyMinutes)} />
        )}
      </BadgeRow>
      <StatCard stats={listProfileStats(cohost)} />
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  logoFrame: {
    ...buildTileShape(LOGO_FRAME_SIZE),
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: (LOGO_SIZE - LOGO_FRAME_SIZE) / 2,
    backgroundColor: colors.background,
  },
}));
