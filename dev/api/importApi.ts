import {HttpResponse, type HttpHandler} from 'msw';
import type * as Api from '../../src/services/api/generated';
import {createPage, createProblemResponse, handleOperation} from './handler';
import {createResult, type RaceRecords} from './raceApi';

interface ImportRecords {
  entries: Api.RaceEntry[];
  claimedResultIds: string[];
  /** The answer to every import. */
  importOutcome: Api.ImportReport | Api.ImportProblem;
}

export function createImportReport(
  fields: Partial<Api.ImportReport> = {},
): Api.ImportReport {
  return {
    rowCount: 1,
    addedCount: 1,
    changedCount: 0,
    absentCount: 0,
    laterDayArrivalCount: 0,
    previewRows: [{ringNumber: '2024-10-0123456', ownerName: 'Li Wei'}],
    absentRows: [],
    warningCount: 0,
    warnings: [],
    resultsVersion: 0,
    ...fields,
  };
}

function convertInput({
  rank,
  ...fields
}: Api.ResultInput): Partial<Api.ResultEntry> {
  return {...fields, rank: rank ?? 1, isProvisional: !rank};
}

export function createImportApi(raceRecords: RaceRecords): {
  records: ImportRecords;
  handlers: HttpHandler[];
} {
  const records: ImportRecords = {
    entries: [],
    claimedResultIds: [],
    importOutcome: createImportReport(),
  };

  function createImportResponse(): Api.ImportReport | Response {
    const outcome = records.importOutcome;
    return 'status' in outcome
      ? HttpResponse.json(outcome, {status: outcome.status})
      : outcome;
  }

  function listManagedResults(): Api.ManagedResult[] {
    return raceRecords.results.map(result => ({
      ...result,
      isClaimed: records.claimedResultIds.includes(result.id),
    }));
  }

  function getManagedResult(id: string): Api.ManagedResult | Response {
    return (
      listManagedResults().find(result => result.id === id) ??
      createProblemResponse(404, 'notFound')
    );
  }

  function searchRows<Row extends {ringNumber: string; ownerName: string}>(
    rows: Row[],
    query: URLSearchParams,
  ): Row[] {
    return rows.filter(row =>
      `${row.ringNumber} ${row.ownerName}`.includes(query.get('search') ?? ''),
    );
  }

  const handlers = [
    handleOperation<Api.ImportResultsData, Api.ImportReport>(
      'post',
      '/races/{id}/results/import',
      createImportResponse,
    ),
    handleOperation<Api.ImportEntriesData, Api.ImportReport>(
      'post',
      '/races/{id}/entries/import',
      createImportResponse,
    ),
    handleOperation<Api.ListRaceEntriesData, Api.ListRaceEntriesResponse>(
      'get',
      '/races/{id}/entries',
      ({query}) => createPage(searchRows(records.entries, query), query),
    ),
    handleOperation<Api.ListManagedResultsData, Api.ListManagedResultsResponse>(
      'get',
      '/races/{id}/results/managed',
      ({query}) => createPage(searchRows(listManagedResults(), query), query),
    ),
    handleOperation<Api.PreviewArrivalData, Api.ArrivalPreview>(
      'get',
      '/races/{id}/results/preview',
      () => ({
        rank: raceRecords.results.length + 1,
        speedMpm: 1000,
        isSpeedTooHigh: false,
      }),
    ),
    handleOperation<Api.AddResultsData, Api.SavedResults>(
      'post',
      '/races/{id}/results',
      ({path, body}) => {
        const items = body.rows.map(row =>
          createResult({...convertInput(row), raceId: path.id}),
        );
        raceRecords.results.push(...items);
        return {items, resultsVersion: raceRecords.results.length};
      },
    ),
    handleOperation<Api.GetManagedResultData, Api.ManagedResult>(
      'get',
      '/results/{id}',
      ({path}) => getManagedResult(path.id),
    ),
    handleOperation<Api.UpdateResultData, Api.ManagedResult>(
      'put',
      '/results/{id}',
      ({path, body}) => {
        raceRecords.results = raceRecords.results.map(result =>
          result.id === path.id ? {...result, ...convertInput(body)} : result,
        );
        return getManagedResult(path.id);
      },
    ),
    handleOperation<Api.DeleteResultData>(
      'delete',
      '/results/{id}',
      ({path}) => {
        raceRecords.results = raceRecords.results.filter(
          result => result.id !== path.id,
        );
      },
    ),
  ];
  return {records, handlers};
}
