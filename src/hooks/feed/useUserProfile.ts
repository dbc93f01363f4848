import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {PublicProfile} from '../../services/api/generated';
import {getUserProfileOptions} from '../../services/api/generated/@tanstack/react-query.gen';

export function useUserProfile(userId: string): UseQueryResult<PublicProfile> {
  return useQuery(getUserProfileOptions({path: {id: userId}}));
}
