import { MenuButton } from '../../../components/ui';
import { ReportTargetType } from '../../../generated/api-enums';
import { useSafetyActions } from '../../../hooks/account/useSafetyActions';

export function ProfileMenu({ cohost }) {
  const actions = useSafetyActions({
    report: { targetType: ReportTargetType.PROFILE, targetId: cohost.id },
    block: { cohostId: cohost.id },
    name: cohost.businessName,
  });
  return <MenuButton title={cohost.businessName} actions={actions} variant="outlined" />;
}
