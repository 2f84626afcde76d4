import { useCohost } from './useCohosts';
import { useCurrentUser } from './useCurrentUser';

/** An approved co-host's own profile as owners see it, without changes that wait for staff. */
export const usePublishedProfile = () => useCohost(useCurrentUser().cohostId);
