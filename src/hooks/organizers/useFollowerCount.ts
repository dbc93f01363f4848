import type {Organizer} from '../../services/api/generated';
import type {FollowTarget} from '../../store/actions/followActions';
import {useFollow} from '../follows/useFollow';

export function createOrganizerTarget({id, name}: Organizer): FollowTarget {
  return {targetType: 'organizer', targetId: id, targetName: name};
}

/** Returns the server's count, corrected for a follow or unfollow that it does not include yet. */
export function useFollowerCount(organizer: Organizer): number {
  const {isFollowing} = useFollow(createOrganizerTarget(organizer));
  return (
    organizer.followerCount - Number(organizer.isFollowed) + Number(isFollowing)
  );
}
