import type {AppContext} from '../../context.js';
import type {Database} from '../../database/pool.js';
import {ProblemError} from '../../http/problem.js';
import {publishChanges, type SavedChanges} from '../arrivals/resultChanges.js';
import {assertRaceStatus} from '../races/lifecycle.js';
import {getOwnRace} from '../races/queries.js';
import {runRaceTransaction, type OwnRace} from '../races/raceTransaction.js';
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

function assertExpectedVersion(
  race: Race,
  expectedVersion = race.resultsVersion,
): void {
  if (expectedVersion !== race.resultsVersion) {
    throw new ProblemError(
      409,
      'previewOutdated',
      `expectedVersion must be ${race.resultsVersion}, received ${expectedVersion}`,
    );
  }
}

/** Saves all of `file` or none of it. The file is read before the race is locked. */
export async function importFile(
  {database, realtime}: AppContext,
  importer: Importer,
  ownRace: OwnRace,
  file: Buffer,
  query: ImportQuery,
): Promise<ImportReport> {
  const table = await readTable(file, query.encoding, importer.columns);

  async function importIntoRace(
    connection: Database,
    race: Race,
  ): Promise<ImportOutcome & {previousVersion: number}> {
    assertRaceStatus(race, importer.raceStatuses);
    assertExpectedVersion(race, query.expectedVersion);
    return {
      ...(await importer.importTable(connection, race, table, query)),
      previousVersion: race.resultsVersion,
    };
  }

  // A dry run takes no lock: a concurrent write outdates the version that it reports.
  const {report, changes, previousVersion} = query.dryRun
    ? await importIntoRace(
        database,
        await getOwnRace(database, ownRace.raceId, ownRace.organizerId),
      )
    : await runRaceTransaction(database, ownRace, importIntoRace);
  publishChanges(realtime, changes);
  return {
    ...report,
    resultsVersion: changes?.resultsVersion ?? previousVersion,
  };
}
