import {useProfile, type Profile} from './useProfile';

/** Returns the profile inside a route whose `access` is "user", which renders only while signed in. */
export function useRequiredProfile(): Profile {
  const profile = useProfile();
  if (!profile) {
    throw new Error('useRequiredProfile requires a signed-in user');
  }
  return profile;
}
