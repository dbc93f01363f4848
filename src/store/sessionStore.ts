import {getPlatform} from '../platform/appPlatform';
import {
  revokeSession,
  type Session,
  type User,
} from '../services/api/generated';
import {QUERY_CACHE_KEY} from '../services/queryCachePersistence';
import {queryClient} from '../services/queryClient';
import {createPersistedStore} from './persistedStore';

/** The user is stored apart from the query cache, so losing the cache does not sign them out. */
export const useSessionStore = createPersistedStore<{user: User | null}>(
  'session',
  {user: null},
);

/** The in-memory copy of the token, whose durable copy is in the Keychain. */
let currentToken: string | undefined;

export function getToken(): string | undefined {
  return currentToken;
}

export function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

/** Call after `restorePersistedStores`. */
export async function restoreSession(): Promise<void> {
  const {tokenStorage, crashReporter} = getPlatform();
  const token = await tokenStorage
    .readToken()
    .catch((error: unknown) => crashReporter.reportError(error));
  if (token && getUserId()) {
    currentToken = token;
    return;
  }
  currentToken = undefined;
  await useSessionStore.saveState({user: null});
  // An iOS Keychain item survives a reinstall; the stored user does not.
  if (token) {
    await tokenStorage.deleteToken();
  }
}

export async function startSession({token, user}: Session): Promise<void> {
  await getPlatform().tokenStorage.writeToken(token);
  currentToken = token;
  await useSessionStore.saveState({user});
  void queryClient.invalidateQueries();
}

/** Ignores a response that arrives after its user has signed out. */
export async function updateSessionUser(user: User): Promise<void> {
  if (user.id === getUserId()) {
    await useSessionStore.saveState({user});
  }
}

/** Removes the token and cached data from the phone. The action queue is kept for the account's next sign-in. */
export async function clearSession(): Promise<void> {
  const {tokenStorage, keyValueStorage} = getPlatform();
  currentToken = undefined;
  // The data must be gone before the user changes, or it would be stored as the visitor's cache.
  queryClient
    .getQueryCache()
    .getAll()
    .forEach(query => query.reset());
  await useSessionStore.saveState({user: null});
  await tokenStorage.deleteToken();
  await keyValueStorage.removeItem(QUERY_CACHE_KEY);
  void queryClient.invalidateQueries();
}

/** Signs out even when the server is unreachable; the deleted token then expires unused. */
export async function signOut(): Promise<void> {
  const revocation = revokeSession({auth: getToken(), throwOnError: false});
  await clearSession();
  await revocation;
}
