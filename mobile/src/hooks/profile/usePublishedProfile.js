import { useCurrentUser } from '../account/useCurrentUser';
import { useCohost } from '../discovery/useCohosts';

/** An approved co-host's own profile as owners see it, without changes that wait for staff. */
export const usePublishedProfile = () => useCohost(useCurrentUser().cohostId);
