import {defineRoute, type Route} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {readUploadedFile} from '../../http/uploadedFile.js';
import {assertRaceStatus} from '../races/lifecycle.js';
import {getOwnRace} from '../races/queries.js';
import {entryImporter} from './entryImporter.js';
import {importFile, type Importer} from './importFile.js';
import {MAX_FILE_SIZE_BYTES} from './limits.js';
import {resultImporter} from './resultImporter.js';
import {
  importProblemSchema,
  importQuerySchema,
  importReportSchema,
} from './schemas.js';

function defineImportRoute(
  importer: Importer,
  operation: Pick<Route, 'path' | 'operationId' | 'summary'>,
): Route {
  return defineRoute({
    ...operation,
    method: 'post',
    access: 'organizer',
    params: idParamsSchema,
    query: importQuerySchema,
    acceptsFile: true,
    response: importReportSchema,
    problems: {
      404: "The race does not exist or is another organizer's draft.",
      409: "The race's status forbids the import, or expectedVersion is outdated.",
      413: 'The file is larger than 20 MiB.',
      422: {
        description: 'The file is refused and nothing is saved.',
        schema: importProblemSchema,
      },
    },
    async handler(
      {caller: {organizerId}, params, query, request, response},
      context,
    ) {
      // Checked again under the lock; this check spares reading a file that cannot be imported.
      assertRaceStatus(
        await getOwnRace(context.database, params.id, organizerId),
        importer.raceStatuses,
      );
      const file = await readUploadedFile(
        request,
        response,
        MAX_FILE_SIZE_BYTES,
      );
      return importFile(
        context,
        importer,
        {raceId: params.id, organizerId},
        file,
        query,
      );
    },
  });
}

export const importRoutes = [
  defineImportRoute(resultImporter, {
    path: '/races/:id/results/import',
    operationId: 'importResults',
    summary: 'Preview or import results from a CSV or .xlsx file',
  }),
  defineImportRoute(entryImporter, {
    path: '/races/:id/entries/import',
    operationId: 'importEntries',
    summary: 'Preview or import a basketing list from a CSV or .xlsx file',
  }),
];
