import {MAX_PLAUSIBLE_SPEED_MPM} from '../arrivals/limits.js';
import type {Race} from '../races/schemas.js';
import {getRingKey} from '../rings/ringNumber.js';
import type {ResultLine} from './resultLines.js';
import type {ImportError, ImportWarning} from './schemas.js';

const RANK_ORDER_TOLERANCE = 0.01;
const PUBLISHED_SPEED_TOLERANCE = 0.001;
const MIN_LINE_COUNT_FOR_SECONDS_WARNING = 5;

export interface RankedSpeed {
  rank: number;
  computedSpeedMpm: number;
}

function selectSlower(
  first: RankedSpeed | undefined,
  second: RankedSpeed,
): RankedSpeed {
  return first && first.computedSpeedMpm <= second.computedSpeedMpm
    ? first
    : second;
}

/**
 * Finds lines that are faster than a better-ranked row: an error for a bare time, a warning for a full date.
 * Of `keptRows`, the stored rows that the file lacks, only those ranked before the whole file count. That covers a
 * second day's file, and a wrong earlier import cannot block its own correction.
 */
export function checkRankOrder(
  lines: ResultLine[],
  keptRows: RankedSpeed[],
): {errors: ImportError[]; warnings: ImportWarning[]} {
  const errors: ImportError[] = [];
  const warnings: ImportWarning[] = [];
  const sortedLines = lines.toSorted(
    (first, second) => first.rank - second.rank,
  );
  let currentRank = sortedLines[0]?.rank ?? 0;
  let slowestSoFar = keptRows
    .filter(row => row.rank < currentRank)
    .reduce<RankedSpeed | undefined>(selectSlower, undefined);
  let slowestBetter = slowestSoFar;
  for (const line of sortedLines) {
    if (line.rank > currentRank) {
      currentRank = line.rank;
      slowestBetter = slowestSoFar;
    }
    if (
      slowestBetter &&
      line.computedSpeedMpm >
        slowestBetter.computedSpeedMpm * (1 + RANK_ORDER_TOLERANCE)
    ) {
      const issue = {
        lineNumber: line.lineNumber,
        column: 'arrival',
        value: line.arrivalText,
        relatedValue: String(slowestBetter.rank),
      } as const;
      if (line.hasDate) {
        warnings.push({...issue, code: 'fasterThanBetterRank'});
      } else {
        errors.push({...issue, code: 'dateRequired'});
      }
    }
    slowestSoFar = selectSlower(slowestSoFar, line);
  }
  return {errors, warnings};
}

export function listSpeedWarnings(
  lines: ResultLine[],
  race: Pick<Race, 'speedDecimalCount'>,
): ImportWarning[] {
  const formatSpeed = (speedMpm: number): string =>
    speedMpm.toFixed(race.speedDecimalCount);
  const warnings: ImportWarning[] = [];
  for (const {lineNumber, speedMpm, computedSpeedMpm} of lines) {
    if (
      Math.abs(speedMpm - computedSpeedMpm) >
      computedSpeedMpm * PUBLISHED_SPEED_TOLERANCE
    ) {
      warnings.push({
        lineNumber,
        column: 'speed',
        code: 'speedMismatch',
        value: formatSpeed(speedMpm),
        relatedValue: formatSpeed(computedSpeedMpm),
      });
    }
    if (speedMpm > MAX_PLAUSIBLE_SPEED_MPM) {
      warnings.push({
        lineNumber,
        column: 'speed',
        code: 'speedTooHigh',
        value: formatSpeed(speedMpm),
      });
    }
  }
  return warnings;
}

/** Excel drops the seconds of a date when it saves a CSV file with its default format. */
export function listSecondsWarnings(lines: ResultLine[]): ImportWarning[] {
  const [firstLine] = lines;
  if (
    !firstLine ||
    lines.length < MIN_LINE_COUNT_FOR_SECONDS_WARNING ||
    lines.some(line => line.arrivalMs % 60_000 !== 0)
  ) {
    return [];
  }
  return [
    {
      lineNumber: firstLine.lineNumber,
      column: 'arrival',
      code: 'secondsMissing',
      value: firstLine.arrivalText,
    },
  ];
}

/** A failed lookup formula reads as an empty cell, which would silently select the race's distance. */
export function listDistanceWarnings(lines: ResultLine[]): ImportWarning[] {
  const incompleteLines = lines.filter(line => line.distanceM === null);
  if (incompleteLines.length === lines.length) {
    return [];
  }
  return incompleteLines.map(line => ({
    lineNumber: line.lineNumber,
    column: 'distance',
    code: 'distanceMissing',
    value: line.ringNumber,
  }));
}

export function listBasketingWarnings(
  lines: ResultLine[],
  entries: {ringNumber: string}[],
): ImportWarning[] {
  if (entries.length === 0) {
    return [];
  }
  const basketedRingKeys = new Set(
    entries.map(entry => getRingKey(entry.ringNumber)),
  );
  return lines
    .filter(line => !basketedRingKeys.has(getRingKey(line.ringNumber)))
    .map(line => ({
      lineNumber: line.lineNumber,
      column: 'ring',
      code: 'notBasketed',
      value: line.ringNumber,
    }));
}
