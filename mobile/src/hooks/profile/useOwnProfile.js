import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getOwnProfile } from '../../api/ownProfile';
import { queryKeys } from '../../constants/queryKeys';
import { useSessionStore } from '../../stores/sessionStore';
import {
  applyProfileItems,
  isProfileSubmissionItem,
  isProfileUpdateItem,
  toCachedProfile,
} from '../../utils/profile/queuedProfile';
import { listStepProgress } from '../../utils/profile/stepProgress';
import { useCurrentUser } from '../account/useCurrentUser';
import { useOutboxItems } from '../useOutbox';
import { useScreenQuery } from '../useScreenQuery';

/** `data` is an OwnProfile, or null for a user who has not started one. */
export function useOwnProfile() {
  const hasProfile = useCurrentUser()?.cohostId !== null;
  const outboxItems = useOutboxItems(
    (item) => isProfileUpdateItem(item) || isProfileSubmissionItem(item),
  );
  const query = useScreenQuery({
    queryKey: queryKeys.ownProfile,
    queryFn: async () => toCachedProfile(await getOwnProfile()),
    enabled: hasProfile,
    // The session already says that there is no profile, so one can be started offline.
    initialData: hasProfile ? undefined : null,
    initialDataUpdatedAt: 0,
    notifyOnChangeProps: 'all',
  });
  const data = useMemo(() => applyProfileItems(query.data, outboxItems), [query.data, outboxItems]);
  return { ...query, data };
}

export function useStepProgress(profile) {
  const refusedItems = useOutboxItems((item) => isProfileUpdateItem(item) && item.error);
  const draftStore = useSessionStore((state) => state.draftStore);
  const draftByKey = useStore(draftStore, (state) => state.draftByKey);
  return listStepProgress({ profile, refusedItems, draftByKey });
}
