import { useCurrentUserRefresh } from '../hooks/useCurrentUser';
import { useSocketConnection } from '../hooks/useSocketConnection';

/** Work that continues on every screen while an account is signed in. */
export function SignedInEffects() {
  useSocketConnection();
  useCurrentUserRefresh();
  return null;
}
