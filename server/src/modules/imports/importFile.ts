import type {AppContext} from '../../context.js';
import type {Database} from '../../database/pool.js';
import {runTransaction} from '../../database/transaction.js';
import {ProblemError} from '../../http/problem.js';
import {
  publishChanges,
  type OwnRace,
  type SavedChanges,
} from '../arrivals/resultChanges.js';
import {assertRaceStatus} from '../races/lifecycle.js';
import {lockOwnRace} from '../races/queries.js';
import type {Race, RaceStatus} from '../races/schemas.js';
import type {ColumnSet} from './reader/header.js';
import {readTable, type Table} from './reader/table.js';
import type {ImportQuery, ImportReport} from './schemas.js';

export interface ImportOutcome {
  report: Omit<ImportReport, 'resultsVersion'>;
  /** Undefined for a dry run and for a file that changes nothing. */
  changes: SavedChanges | undefined;
}

/** What differs between results and basketing lists. */
export interface Importer {
  columns: ColumnSet;
  raceStatuses: RaceStatus[];
  importTable(
    transaction: Database,
    race: Race,
    table: Table,
    query: ImportQuery,
  ): Promise<ImportOutcome>;
}

/** Saves all of `file` or none of it. The file is read before the race is locked. */
export async function importFile(
  {database, realtime}: AppContext,
  importer: Importer,
  {raceId, organizerId}: OwnRace,
  file: Buffer,
  query: ImportQuery,
): Promise<ImportReport> {
  const table = await readTable(file, query.encoding, importer.columns);
  const {report, changes, previousVersion} = await runTransaction(
    database,
    async transaction => {
      const race = await lockOwnRace(transaction, raceId, organizerId);
      assertRaceStatus(race, importer.raceStatuses);
      if (
        query.expectedVersion !== undefined &&
        query.expectedVersion !== race.resultsVersion
      ) {
        throw new ProblemError(
          409,
          'previewOutdated',
          `expectedVersion must be ${race.resultsVersion}, received ${query.expectedVersion}`,
        );
      }
      return {
        ...(await importer.importTable(transaction, race, table, query)),
        previousVersion: race.resultsVersion,
      };
    },
  );
  publishChanges(realtime, changes);
  return {
    ...report,
    resultsVersion: changes?.resultsVersion ?? previousVersion,
  };
}
