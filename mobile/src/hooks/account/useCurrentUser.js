import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getCurrentUser } from '../../api/users';
import { queryKeys } from '../../constants/queryKeys';
import { saveUser } from '../../services/session';
import { useSessionStore } from '../../stores/sessionStore';
import { useOutboxItems } from '../useOutbox';

const CURRENT_USER_QUERY = { queryKey: queryKeys.currentUser, queryFn: getCurrentUser };

/**
 * The signed-in user, with queued changes applied, or null for a visitor.
 *
 * @returns {import('../../generated/api-types').UserDto | null}
 */
export function useCurrentUser() {
  const storedUser = useSessionStore((state) => state.user);
  const { data: fetchedUser } = useQuery({ ...CURRENT_USER_QUERY, enabled: false });
  const queuedUpdates = useOutboxItems((item) => item.type === 'updateUser' && !item.error);

  return useMemo(() => {
    const queuedChanges = queuedUpdates.map((item) => item.variables);
    return storedUser && Object.assign({}, storedUser, fetchedUser, ...queuedChanges);
  }, [storedUser, fetchedUser, queuedUpdates]);
}

/** True until a new user has chosen a name and a role. */
export const isOnboarding = (user) =>
  Boolean(user) && (!user.displayName || user.roles.length === 0);

/** Fetches the signed-in user, and stores the result for the next offline launch. */
export function useCurrentUserRefresh() {
  const { data: fetchedUser } = useQuery(CURRENT_USER_QUERY);
  useEffect(() => {
    if (fetchedUser) {
      saveUser(fetchedUser);
    }
  }, [fetchedUser]);
}
