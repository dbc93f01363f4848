import {millisecondsInDay} from 'date-fns/constants';
import {
  RESULT_RACE_STATUSES,
  saveResultChanges,
} from '../arrivals/resultChanges.js';
import {
  isSameResult,
  listResultRows,
  type ResultRow,
} from '../arrivals/resultRows.js';
import {createFlightCalculator} from '../arrivals/speed.js';
import {createZonedClock} from '../arrivals/zonedClock.js';
import {listEntryRows} from '../entries/entryRows.js';
import type {Race} from '../races/schemas.js';
import {compareByRing} from '../rings/compareByRing.js';
import type {Importer} from './importFile.js';
import {createLinesProblem} from './problems.js';
import {summarizeImport} from './report.js';
import {
  checkRankOrder,
  listBasketingWarnings,
  listDistanceWarnings,
  listSecondsWarnings,
  listSpeedWarnings,
  type RankedSpeed,
} from './resultChecks.js';
import {parseResultLines, RESULT_FILE_COLUMNS} from './resultLines.js';
import type {ImportRow} from './schemas.js';

function convertToImportRow({
  ringNumber,
  ownerName,
  rank,
  arrivalMs,
  distanceM,
  speedMpm,
}: ResultRow): ImportRow {
  return {
    ringNumber,
    ownerName,
    result: {
      rank,
      arrivalAt: new Date(arrivalMs).toISOString(),
      distanceM,
      speedMpm,
    },
  };
}

function listRankedSpeeds(rows: ResultRow[], race: Race): RankedSpeed[] {
  const computeFlight = createFlightCalculator(race);
  return rows.flatMap(({rank, arrivalMs, distanceM}) =>
    rank === null
      ? []
      : {rank, computedSpeedMpm: computeFlight(arrivalMs, distanceM).speedMpm},
  );
}

function countLaterDayArrivals(rows: ResultRow[], race: Race): number {
  const clock = createZonedClock(race.timeZone);
  const nextMidnightMs = clock.convertToInstantMs(
    clock.getLocalDayMs(Date.parse(race.releaseAt)) + millisecondsInDay,
  );
  return rows.filter(row => row.arrivalMs >= nextMidnightMs).length;
}

export const resultImporter: Importer = {
  columns: RESULT_FILE_COLUMNS,
  raceStatuses: RESULT_RACE_STATUSES,
  async importTable(transaction, race, table, {mode, dryRun}) {
    const {lines, errors} = parseResultLines(table, race);
    const comparison = compareByRing(
      lines,
      await listResultRows(transaction, race.id),
      isSameResult,
    );
    const {addedRows, changedRows, replacedRows, absentRows} = comparison;
    const rankOrder = checkRankOrder(
      lines,
      mode === 'merge' ? listRankedSpeeds(absentRows, race) : [],
    );
    if (errors.length > 0 || rankOrder.errors.length > 0) {
      throw createLinesProblem(
        [...errors, ...rankOrder.errors],
        table.rows.length,
      );
    }
    const warnings = [
      ...table.warnings,
      ...listSecondsWarnings(lines),
      ...listDistanceWarnings(lines),
      ...listBasketingWarnings(
        lines,
        await listEntryRows(transaction, race.id),
      ),
      ...rankOrder.warnings,
      ...listSpeedWarnings(lines, race),
    ];
    const removedRows = mode === 'replace' ? absentRows : [];
    return {
      report: {
        ...summarizeImport(lines, comparison, warnings, convertToImportRow),
        laterDayArrivalCount: countLaterDayArrivals(lines, race),
      },
      changes: dryRun
        ? undefined
        : await saveResultChanges(transaction, race.id, {
            addedRows,
            changedRows,
            replacedRows,
            removedRows,
          }),
    };
  },
};
