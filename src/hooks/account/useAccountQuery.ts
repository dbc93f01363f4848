import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getMe, type User} from '../../services/api/generated';
import {getMeQueryKey} from '../../services/api/generated/@tanstack/react-query.gen';
import {updateSessionUser} from '../../store/sessionStore';
import {useIsSignedIn} from './useUserId';

/** Copies server-side changes, such as an approved application, to the session. Read them with `useProfile`. */
export function useAccountQuery(): UseQueryResult<User> {
  return useQuery({
    queryKey: getMeQueryKey(),
    async queryFn({signal}) {
      const {data} = await getMe({signal});
      await updateSessionUser(data);
      return data;
    },
    enabled: useIsSignedIn(),
  });
}
