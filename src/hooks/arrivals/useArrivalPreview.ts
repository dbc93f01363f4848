import {useQuery} from '@tanstack/react-query';
import type {
  ArrivalPreview,
  PreviewArrivalData,
} from '../../services/api/generated';
import {previewArrivalOptions} from '../../services/api/generated/@tanstack/react-query.gen';

/** Returns undefined while `flight` is incomplete, and when the server refuses it. */
export function useArrivalPreview(
  raceId: string,
  flight: PreviewArrivalData['query'] | undefined,
): ArrivalPreview | undefined {
  return useQuery({
    ...previewArrivalOptions({
      path: {id: raceId},
      query: flight ?? {arrivalAt: ''},
    }),
    enabled: flight !== undefined,
    gcTime: 0,
  }).data;
}
