import {useMemo} from 'react';
import type {User} from '../../services/api/generated';
import {createUploadedPhoto, type Photo} from '../../services/photos';
import type {QueuedAction} from '../../store/actions/queuedAction';
import {useSessionStore} from '../../store/sessionStore';
import type {GeoPoint} from '../../utils/greatCircle';
import {usePendingActions} from '../actionQueue/useQueuedActions';

export interface Profile extends Omit<
  User,
  'avatarUrl' | 'loftLat' | 'loftLng'
> {
  avatar: Photo | null;
  loft: GeoPoint | null;
}

function convertToProfile({
  avatarUrl,
  loftLat,
  loftLng,
  ...user
}: User): Profile {
  const loft =
    loftLat === null || loftLng === null ? null : {lat: loftLat, lng: loftLng};
  return {...user, avatar: createUploadedPhoto(avatarUrl), loft};
}

function applyAction(
  profile: Profile,
  action: QueuedAction<'saveProfile' | 'saveLoft'>,
): Profile {
  return action.type === 'saveLoft'
    ? {...profile, loft: action.payload}
    : {
        ...profile,
        displayName: action.payload.displayName,
        avatar: action.photos[0] ?? null,
      };
}

/** Returns the signed-in user with their queued edits applied, or undefined for a visitor. */
export function useProfile(): Profile | undefined {
  const user = useSessionStore(state => state.user);
  const actions = usePendingActions('saveProfile', 'saveLoft');
  return useMemo(
    () =>
      user ? actions.reduce(applyAction, convertToProfile(user)) : undefined,
    [user, actions],
  );
}
