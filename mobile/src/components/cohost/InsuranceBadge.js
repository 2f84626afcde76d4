import { InsuranceStatus } from '../../generated/api-enums';
import { Badge } from '../ui';

const BADGE_BY_STATUS = {
  [InsuranceStatus.VERIFIED]: { label: 'Insured', icon: 'shield-checkmark', tone: 'brand' },
  [InsuranceStatus.REPORTED]: { label: 'Insurance reported' },
};

export function InsuranceBadge({ status }) {
  return status === InsuranceStatus.NONE ? null : <Badge {...BADGE_BY_STATUS[status]} />;
}
