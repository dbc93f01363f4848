import type {AppContext} from '../../context.js';
import {createFieldError} from '../../http/problem.js';
import {assertRaceStatus} from '../races/lifecycle.js';
import {runRaceTransaction, type OwnRace} from '../races/raceTransaction.js';
import {compareByRing, listRingKeys} from '../rings/compareByRing.js';
import {getRingKey} from '../rings/ringNumber.js';
import {
  getManagedResult,
  listResultEntries,
  updateRingNumber,
} from './queries.js';
import {
  publishChanges,
  RESULT_RACE_STATUSES,
  saveResultChanges,
} from './resultChanges.js';
import {
  assertDistinctRings,
  assertPossibleFlight,
  createResultRow,
} from './resultInput.js';
import {getResultRow, isSameResult, listResultRows} from './resultRows.js';
import type {
  ManagedResult,
  ManualResults,
  ResultInput,
  SavedResults,
} from './schemas.js';
import {createFlightCalculator} from './speed.js';

type Context = Pick<AppContext, 'database' | 'realtime'>;

/** Adds or updates rows by ring and tells open apps. Each `ringNumber` must be in its stored form. */
export async function addManualResults(
  {database, realtime}: Context,
  ownRace: OwnRace,
  {rows: inputs, onConflict = 'update'}: ManualResults,
): Promise<SavedResults> {
  const ringKeys = listRingKeys(inputs);
  const {changes, addedEntry, ...savedResults} = await runRaceTransaction(
    database,
    ownRace,
    async (transaction, race) => {
      assertRaceStatus(race, RESULT_RACE_STATUSES);
      assertDistinctRings(inputs);
      inputs.forEach((input, index) =>
        assertPossibleFlight(race, input, `rows.${index}.`),
      );

      const storedRows = await listResultRows(transaction, race.id, ringKeys);
      const storedRowsByRingKey = new Map(
        storedRows.map(row => [getRingKey(row.ringNumber), row]),
      );
      const computeFlight = createFlightCalculator(race);
      const rows = inputs.map(input =>
        createResultRow(
          input,
          storedRowsByRingKey.get(getRingKey(input.ringNumber)),
          computeFlight,
        ),
      );
      const {addedRows, changedRows, replacedRows} = compareByRing(
        rows,
        storedRows,
        isSameResult,
      );
      const [changedRow] = changedRows;
      if (changedRow && onConflict === 'refuse') {
        const field = `rows.${rows.indexOf(changedRow)}.ringNumber`;
        const detail = `ringNumber ${changedRow.ringNumber} already has a result in the race`;
        throw createFieldError({field, code: 'ringHasResult', detail}, 409);
      }

      const [saved, items] = await Promise.all([
        saveResultChanges(transaction, race.id, {
          addedRows,
          changedRows,
          replacedRows,
          removedRows: [],
        }),
        listResultEntries(transaction, race.id, ringKeys),
      ]);
      const isSingleAddition =
        rows.length === 1 &&
        addedRows.length === 1 &&
        saved?.rerankedRingKeys.every(ringKey => ringKey === ringKeys[0]);
      return {
        items,
        resultsVersion: saved?.resultsVersion ?? race.resultsVersion,
        changes: saved,
        addedEntry: isSingleAddition ? items[0] : undefined,
      };
    },
  );
  publishChanges(realtime, changes, addedEntry);
  return savedResults;
}

export async function editResult(
  {database, realtime}: Context,
  id: string,
  organizerId: string,
  input: ResultInput,
): Promise<ManagedResult> {
  const {raceId} = await getManagedResult(database, id);
  const {changes, entry} = await runRaceTransaction(
    database,
    {raceId, organizerId},
    async (transaction, race) => {
      assertRaceStatus(race, RESULT_RACE_STATUSES);
      assertPossibleFlight(race, input);
      const storedRow = await getResultRow(transaction, id);
      await updateRingNumber(transaction, id, input.ringNumber);
      const row = createResultRow(
        input,
        storedRow,
        createFlightCalculator(race),
      );
      return {
        changes: await saveResultChanges(transaction, raceId, {
          addedRows: [],
          changedRows: [row],
          replacedRows: [storedRow],
          removedRows: [],
        }),
        entry: await getManagedResult(transaction, id),
      };
    },
  );
  publishChanges(realtime, changes);
  return entry;
}

export async function deleteResult(
  {database, realtime}: Context,
  id: string,
  organizerId: string,
): Promise<void> {
  const {raceId} = await getManagedResult(database, id);
  const changes = await runRaceTransaction(
    database,
    {raceId, organizerId},
    async (transaction, race) => {
      assertRaceStatus(race, RESULT_RACE_STATUSES);
      return saveResultChanges(transaction, raceId, {
        addedRows: [],
        changedRows: [],
        replacedRows: [],
        removedRows: [await getResultRow(transaction, id)],
      });
    },
  );
  publishChanges(realtime, changes);
}
