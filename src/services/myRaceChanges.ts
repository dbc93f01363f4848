import type {MyRace, MyResult, Race} from './api/generated';

// The queue applies these functions to a waiting action, and the cache applies them to a sent one.

export interface ClaimChange {
  raceId: string;
  /** Undefined selects every claimable result of the race. */
  result?: Pick<MyResult, 'id' | 'rank'>;
  isClaimed: boolean;
}

export function applyClaimToResult(
  result: MyResult,
  change: ClaimChange,
): MyResult {
  const isSelected = change.result
    ? change.result.id === result.id
    : change.raceId === result.raceId;
  return isSelected && result.claimState !== 'claimedByOther'
    ? {...result, claimState: change.isClaimed ? 'claimed' : 'claimable'}
    : result;
}

function selectBestRank(
  ...candidates: (number | null | undefined)[]
): number | null {
  const ranks = candidates.filter(rank => typeof rank === 'number');
  return ranks.length > 0 ? Math.min(...ranks) : null;
}

export function applyClaimToRace(
  myRace: MyRace,
  {raceId, result, isClaimed}: ClaimChange,
): MyRace {
  const {race, bestRank, bestClaimableRank, claimableCount, arrivalCount} =
    myRace;
  if (race.id !== raceId) {
    return myRace;
  }
  if (isClaimed) {
    return {
      ...myRace,
      bestRank: selectBestRank(bestRank, result?.rank ?? bestClaimableRank),
      claimableCount: result ? Math.max(0, claimableCount - 1) : 0,
    };
  }
  return {
    ...myRace,
    // The summary lacks the second best claim, so a released best rank is unknown until the next fetch.
    bestRank: bestRank === result?.rank ? null : bestRank,
    bestClaimableRank: selectBestRank(bestClaimableRank, result?.rank),
    claimableCount: Math.min(arrivalCount, claimableCount + 1),
  };
}

/** Returns the row of a newly followed race, whose pigeons the server has not matched yet. */
export function createEmptyMyRace(race: Race): MyRace {
  return {
    race,
    entryCount: 0,
    arrivalCount: 0,
    bestRank: null,
    claimableCount: 0,
    bestClaimableRank: null,
    topRanks: [],
    pendingPigeonLabels: [],
  };
}

const SORT_GROUPS: Record<Race['status'], number> = {
  live: 0,
  upcoming: 1,
  finished: 2,
  cancelled: 2,
  draft: 2,
};

/** The server's order: live races, then upcoming ones soonest first, then earlier ones latest first. */
export function compareMyRaces(
  {race: first}: MyRace,
  {race: second}: MyRace,
): number {
  const timeDifferenceMs =
    Date.parse(first.releaseAt) - Date.parse(second.releaseAt);
  return (
    SORT_GROUPS[first.status] - SORT_GROUPS[second.status] ||
    (first.status === 'upcoming' ? timeDifferenceMs : -timeDifferenceMs)
  );
}
