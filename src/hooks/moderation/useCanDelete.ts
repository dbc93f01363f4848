import {useSessionStore} from '../../store/sessionStore';

/** Returns whether the signed-in user is one of `ownerIds` or an administrator. */
export function useCanDelete(...ownerIds: string[]): boolean {
  return useSessionStore(
    ({user}) =>
      user !== null && (user.role === 'admin' || ownerIds.includes(user.id)),
  );
}
