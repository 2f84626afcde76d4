// Opens and closes everything that belongs to one account: token, cache, outbox and drafts.
import { Image } from 'expo-image';
import { deleteSession } from '../api/auth';
import { deleteCurrentUser } from '../api/users';
import { queryKeys } from '../constants/queryKeys';
import { deleteSecret, readSecret, writeSecret } from '../platform/secretStorage';
import { addStorageListener } from '../platform/storageListener';
import {
  eraseAccountStorage,
  loadDraftStore,
  loadOutboxStore,
  watchAccountStore,
} from '../stores/accountStores';
import { closeDialog } from '../stores/dialogStore';
import { useSessionStore } from '../stores/sessionStore';
import { OUTBOX_OPERATIONS } from './outbox/operations';
import { Outbox } from './outbox/Outbox';
import { queryClient, refreshQueries } from './queryClient';
import { startQueryPersistence } from './queryPersistence';
import { showToast } from './toasts';

const SESSION_KEY = 'pinekey.session';
const VISITOR_ID = 'visitor';

let deletionRequestToken = null;
let queryPersistence;
let storeUnsubscribers = [];

async function openAccount({ token, user }) {
  const [outboxStore, draftStore, persistence] = await Promise.all([
    loadOutboxStore(user.id),
    loadDraftStore(user.id),
    startQueryPersistence(user.id),
  ]);
  queryPersistence = persistence;
  storeUnsubscribers = [outboxStore, draftStore].map(watchAccountStore);
  const outbox = new Outbox(outboxStore, OUTBOX_OPERATIONS);
  useSessionStore.setState({ token, user, outbox, draftStore });
}

async function openVisitorCache() {
  queryPersistence = await startQueryPersistence(VISITOR_ID);
}

/** Drops the account from memory and leaves what is stored on the device. */
export function closeAccount() {
  const { outbox, endedSessionCount } = useSessionStore.getState();
  outbox?.stop();
  storeUnsubscribers.forEach((unsubscribe) => unsubscribe());
  queryPersistence?.stop();
  queryClient.clear();
  closeDialog(false);
  useSessionStore.setState({
    ...useSessionStore.getInitialState(),
    endedSessionCount: endedSessionCount + 1,
  });
}

/** Needs no connection, so launching offline keeps the user signed in. */
export async function restoreSession() {
  const storedSession = await readSecret(SESSION_KEY);
  await (storedSession ? openAccount(JSON.parse(storedSession)) : openVisitorCache());
}

/** @param {import('../generated/api-types').SessionDto} session */
export async function startSession(session) {
  await writeSecret(SESSION_KEY, JSON.stringify(session));
  queryPersistence.stop();
  await openAccount(session);
  queryClient.setQueryData(queryKeys.currentUser, session.user);
  refreshQueries();
}

async function adoptStoredSession() {
  const session = JSON.parse(await readSecret(SESSION_KEY));
  const { token } = useSessionStore.getState();
  if (token && token !== session?.token) {
    closeAccount();
    await queryPersistence.erase();
    await openVisitorCache();
  }
  if (session && session.token !== token) {
    await startSession(session);
  }
}

/** Follows a sign-in or sign-out in another browser tab. Returns a function that stops watching. */
export const watchStoredSession = () => addStorageListener(SESSION_KEY, adoptStoredSession);

/** Stores a newer copy of the signed-in user. */
export async function saveUser(user) {
  const { token, user: currentUser } = useSessionStore.getState();
  if (currentUser?.id === user.id) {
    useSessionStore.setState({ user });
    await writeSecret(SESSION_KEY, JSON.stringify({ token, user }));
  }
}

/** Keeps the cache, outbox and drafts for that account's next sign-in, unless it was deleted. */
export async function expireSession(rejectedToken) {
  if (rejectedToken !== useSessionStore.getState().token) {
    return;
  }
  if (rejectedToken === deletionRequestToken) {
    await eraseSession();
    return;
  }
  closeAccount();
  showToast('You’ve been signed out. Sign in to pick up where you left off.');
  await Promise.all([deleteSecret(SESSION_KEY), openVisitorCache()]);
}

/** Removes everything of the signed-in account from the device. */
async function eraseSession() {
  const { user, outbox } = useSessionStore.getState();
  closeAccount();
  await Promise.all([deleteSecret(SESSION_KEY), outbox.discardAll(), queryPersistence.erase()]);
  await Promise.all([
    eraseAccountStorage(user.id),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
    openVisitorCache(),
  ]);
}

export function signOut() {
  // Signing out works offline too; the server then ends the session after its idle timeout.
  deleteSession().catch(() => {});
  return eraseSession();
}

/** The server can reject the token before its answer arrives, or the answer can be lost. */
export async function deleteAccount() {
  const { token } = useSessionStore.getState();
  deletionRequestToken = token;
  try {
    await deleteCurrentUser();
  } catch (error) {
    deletionRequestToken = error.isConnectionError ? token : null;
    throw error;
  }
  await expireSession(token);
}
