import { ProfileStatus } from '../../generated/api-enums';
import { useCurrentUser } from './useCurrentUser';

export const useIsApprovedCohost = () => useCurrentUser()?.cohostStatus === ProfileStatus.APPROVED;
