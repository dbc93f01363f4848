import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  saveOrganizerApplication,
  updateMyOrganizer,
  type OrganizerInput,
  type OwnOrganizer,
} from '../../services/api/generated';
import {getMyOrganizerOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {uploadPhoto, type Photo} from '../../services/photos';
import {
  cancelOperations,
  invalidateOperations,
  queryClient,
} from '../../services/queryClient';
import {useSessionStore} from '../../store/sessionStore';
import type {GeoPoint} from '../../utils/greatCircle';

const REVIEW_POLL_INTERVAL_MS = 10_000;

export interface OrganizerDraft extends Omit<
  OrganizerInput,
  'logoUrl' | 'lat' | 'lng'
> {
  logo: Photo | null;
  point: GeoPoint;
}

/** Returns the user's organizer in any status. Its data is null before they apply. */
export function useOwnOrganizer(): UseQueryResult<OwnOrganizer | null> {
  const query = useQuery({
    ...getMyOrganizerOptions(),
    select: ({organizer}) => organizer,
    staleTime: 0,
    refetchInterval: ({state}) =>
      state.data?.organizer?.status === 'pending' && REVIEW_POLL_INTERVAL_MS,
  });
  const status = query.data?.status;

  // The session's copy of the status decides whether the console's screens exist.
  useEffect(() => {
    if (status && status !== useSessionStore.getState().user?.organizerStatus) {
      void invalidateOperations(['getMe']);
    }
  }, [status]);

  return query;
}

/** Uploads the draft's logo, then sends it as an application or as an approved organizer's profile. */
export function useSaveOrganizer(
  target: 'application' | 'profile',
): UseMutationResult<OwnOrganizer, Error, OrganizerDraft> {
  const sendRequest =
    target === 'application' ? saveOrganizerApplication : updateMyOrganizer;
  return useMutation({
    async mutationFn({logo, point, ...fields}) {
      const logoUrl = logo && (await uploadPhoto(logo));
      const {data} = await sendRequest({body: {...fields, ...point, logoUrl}});
      return data;
    },
    async onSuccess(organizer) {
      await cancelOperations(['getMyOrganizer']);
      queryClient.setQueryData(getMyOrganizerOptions().queryKey, {organizer});
      void invalidateOperations([
        'getOrganizer',
        'listOrganizers',
        'listOrganizerProvinces',
        'listRaces',
        'getRace',
        'listNews',
        'getNewsItem',
        'listPosts',
      ]);
    },
  });
}
