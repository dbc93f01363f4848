import {useQueries} from '@tanstack/react-query';
import type {
  GetRaceDefaultsData,
  RaceDefaults,
} from '../../services/api/generated';
import {getRaceDefaultsOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {queryClient} from '../../services/queryClient';
import type {GeoPoint} from '../../utils/greatCircle';
import type {LocalDateTime} from '../../utils/localDateTime';

interface LocalRelease {
  loftPoint: GeoPoint;
  releaseAt: LocalDateTime;
  /** Null selects the zone of `loftPoint`. */
  timeZone: string | null;
}

function createQuery({
  loftPoint,
  releaseAt,
  timeZone,
}: LocalRelease): GetRaceDefaultsData['query'] {
  const [releaseDate = '', releaseTime = ''] = releaseAt.split('T');
  return {
    endLat: loftPoint.lat,
    endLng: loftPoint.lng,
    releaseDate,
    releaseTime,
    timeZone: timeZone ?? undefined,
  };
}

/** Returns undefined while `release` is null and while the server has not answered. */
export function useRaceDefaults(
  release: LocalRelease | null,
): RaceDefaults | undefined {
  // The generated options require a complete query, so an incomplete form runs none.
  const releases = release ? [release] : [];
  const [query] = useQueries({
    queries: releases.map(item =>
      getRaceDefaultsOptions({query: createQuery(item)}),
    ),
  });
  return query?.data;
}

/** Rejects when offline. The server converts wall-clock times because a phone's time zone data can be out of date. */
export function fetchRaceDefaults(
  release: LocalRelease,
): Promise<RaceDefaults> {
  return queryClient.query({
    ...getRaceDefaultsOptions({query: createQuery(release)}),
    networkMode: 'always',
    retry: false,
  });
}
