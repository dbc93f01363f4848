import type {ResultRow} from '../arrivals/resultRows.js';
import {createFlightCalculator, type RaceTiming} from '../arrivals/speed.js';
import {createArrivalParser} from './parsers/arrivals.js';
import {parseDistanceM, parseRank, parseSpeedMpm} from './parsers/numbers.js';
import {parseOffsetMs, parseTime} from './parsers/times.js';
import type {ColumnSet} from './reader/header.js';
import type {SheetRow} from './reader/sheet.js';
import type {Table} from './reader/table.js';
import {RowReader} from './rowReader.js';
import type {ImportError} from './schemas.js';

export const RESULT_FILE_COLUMNS: ColumnSet = {
  required: ['rank', 'ring', 'owner', 'arrival'],
  optional: ['arrivalDate', 'distance', 'speed'],
};

/** A valid line of a results file. */
export interface ResultLine extends ResultRow {
  lineNumber: number;
  rank: number;
  arrivalText: string;
  hasDate: boolean;
  computedSpeedMpm: number;
}

/** A date in the arrival cell takes precedence over the date column. */
function joinArrivalText(dateText: string, arrivalText: string): string {
  return dateText === '' || parseTime(arrivalText.toUpperCase())?.dateText
    ? arrivalText
    : `${dateText} ${arrivalText}`;
}

/** Returns the valid lines, and every error of the other lines. */
export function parseResultLines(
  {header, rows}: Table,
  race: RaceTiming,
): {lines: ResultLine[]; errors: ImportError[]} {
  const reader = new RowReader(header);
  const arrivalUnit =
    header.cells.find(cell => cell.column === 'arrival')?.unit ?? '';
  const parseArrival = createArrivalParser(
    race,
    parseOffsetMs(arrivalUnit.toUpperCase()),
  );
  const computeFlight = createFlightCalculator(race);

  function parseLine(row: SheetRow): ResultLine | undefined {
    const rank = parseRank(reader.getText(row, 'rank'));
    if (rank === undefined) {
      reader.addError(row, 'rank', 'invalidRank');
    }
    const ringNumber = reader.readRingNumber(row);
    const ownerName = reader.readOwnerName(row);
    const arrivalText = reader.getText(row, 'arrival');
    const arrival = parseArrival(
      joinArrivalText(reader.getText(row, 'arrivalDate'), arrivalText),
    );
    if ('errorCode' in arrival) {
      reader.addError(row, 'arrival', arrival.errorCode);
    }
    const distanceText = reader.getText(row, 'distance');
    const distanceM =
      distanceText === '' ? null : parseDistanceM(distanceText, race.distanceM);
    if (distanceM === undefined) {
      reader.addError(row, 'distance', 'invalidDistance');
    }
    const speedText = reader.getText(row, 'speed');
    const publishedSpeedMpm =
      speedText === '' ? null : parseSpeedMpm(speedText);
    if (publishedSpeedMpm === undefined) {
      reader.addError(row, 'speed', 'invalidSpeed');
    }
    if (
      !rank ||
      !ringNumber ||
      !ownerName ||
      'errorCode' in arrival ||
      distanceM === undefined ||
      publishedSpeedMpm === undefined
    ) {
      return undefined;
    }
    const computedSpeedMpm = computeFlight(
      arrival.arrivalMs,
      distanceM,
    ).speedMpm;
    return {
      lineNumber: row.lineNumber,
      rank,
      ringNumber,
      ownerName,
      arrivalText,
      arrivalMs: arrival.arrivalMs,
      hasDate: arrival.hasDate,
      distanceM,
      computedSpeedMpm,
      speedMpm: publishedSpeedMpm ?? computedSpeedMpm,
      isSpeedPublished: publishedSpeedMpm !== null,
    };
  }

  const lines = rows
    .filter(row => reader.checkCellCount(row))
    .map(parseLine)
    .filter(line => line !== undefined);
  return {lines, errors: reader.errors};
}
