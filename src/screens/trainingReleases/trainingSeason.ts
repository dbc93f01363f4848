import {millisecondsInDay} from 'date-fns/constants';
import type {MyTrainingRelease} from '../../hooks/trainingReleases/useTrainingReleases';

const SEASON_GAP_MS = 60 * millisecondsInDay;

/** Returns the releases since the last pause of over 60 days, oldest first. `releases` must be latest first. */
export function selectLatestSeason<
  Release extends Pick<MyTrainingRelease, 'releasedAt'>,
>(releases: Release[]): Release[] {
  const season: Release[] = [];
  for (const release of releases) {
    const [laterRelease] = season;
    if (
      laterRelease &&
      Date.parse(laterRelease.releasedAt) - Date.parse(release.releasedAt) >
        SEASON_GAP_MS
    ) {
      break;
    }
    season.unshift(release);
  }
  return season;
}
