import {useSessionStore} from '../../store/sessionStore';

/** Returns undefined for a visitor. */
export function useUserId(): string | undefined {
  return useSessionStore(state => state.user?.id);
}

export function useIsSignedIn(): boolean {
  return useUserId() !== undefined;
}

/** Returns undefined unless the user has the organizer role and their organizer is approved. */
export function useApprovedOrganizerId(): string | undefined {
  return useSessionStore(({user}) =>
    user?.role === 'organizer' && user.organizerStatus === 'approved'
      ? (user.organizerId ?? undefined)
      : undefined,
  );
}
