import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {t} from 'i18next';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {getPlatform} from '../../platform/appPlatform';
import type {PickedFile} from '../../platform/files';
import {createFileRequest} from '../../services/api/fileRequest';
import {
  importEntries,
  importResults,
  type ImportEncoding,
  type ImportReport,
  type ImportResultsData,
  type Race,
} from '../../services/api/generated';
import {getProblem} from '../../services/api/problem';
import {showErrorToast, showToast} from '../../services/toast';
import {refreshRaceResults} from '../arrivals/refreshRaceResults';

const OPERATIONS_BY_TARGET = {results: importResults, entries: importEntries};
const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

type ImportQuery = NonNullable<ImportResultsData['query']>;
export type ImportTarget = keyof typeof OPERATIONS_BY_TARGET;
export type ImportMode = NonNullable<ImportQuery['mode']>;

interface Selection {
  /** Differs for each pick, because a corrected file keeps its name and URI. */
  id: string;
  file: PickedFile;
  encoding: ImportEncoding;
}

export interface ImportFlow {
  selection: Selection | undefined;
  /** 0 to 1, for the preview's upload and then for the saving one. */
  uploadFraction: number;
  previewQuery: UseQueryResult<ImportReport>;
  saveMutation: UseMutationResult<
    ImportReport,
    Error,
    Selection & {mode: ImportMode}
  >;
  pickFile: () => Promise<void>;
  clearFile: () => void;
  setEncoding: (encoding: ImportEncoding) => void;
}

/** Previews the picked file, again whenever its encoding or the race's timing changes, and saves it on request. */
export function useImport(race: Race, target: ImportTarget): ImportFlow {
  const [selection, setSelection] = useState<Selection>();
  const [uploadFraction, setUploadFraction] = useState(0);

  async function uploadFile(
    {file, encoding}: Selection,
    query: ImportQuery,
    signal?: AbortSignal,
  ): Promise<ImportReport> {
    const request = await createFileRequest(file, setUploadFraction);
    setUploadFraction(0);
    const {data} = await OPERATIONS_BY_TARGET[target]({
      ...request,
      path: {id: race.id},
      query: {...query, encoding},
      signal,
    });
    return data;
  }

  const previewQuery = useQuery({
    queryKey: [
      'importPreview',
      selection?.id,
      selection?.encoding,
      race.releaseAt,
      race.timeZone,
      race.distanceM,
      race.neutralization,
    ],
    queryFn: selection
      ? ({signal}) => uploadFile(selection, {dryRun: 'true'}, signal)
      : skipToken,
    // A preview uploads the whole file, so it is never repeated in the background.
    networkMode: 'always',
    retry: false,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  const saveMutation = useMutation({
    // Only rows that the organizer saw in the preview may be removed.
    mutationFn: ({mode, ...savedSelection}: Selection & {mode: ImportMode}) =>
      uploadFile(savedSelection, {
        mode,
        expectedVersion:
          mode === 'replace' ? previewQuery.data?.resultsVersion : undefined,
      }),
    onSettled: refreshRaceResults,
    onError(error) {
      showErrorToast(error);
      const code = getProblem(error)?.code;
      if (code === 'previewOutdated' || code === 'invalidRows') {
        void previewQuery.refetch();
      }
    },
  });

  async function pickFile(): Promise<void> {
    try {
      const file = await getPlatform().documentPicker.pickSpreadsheet();
      if ((file?.sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES) {
        showToast({message: t('imports.fileTooLarge'), tone: 'error'});
      } else if (file) {
        setSelection({id: createUuid(), file, encoding: 'utf-8'});
      }
    } catch {
      showToast({message: t('imports.pickerFailed'), tone: 'error'});
    }
  }

  return {
    selection,
    uploadFraction,
    previewQuery,
    saveMutation,
    pickFile,
    clearFile: () => setSelection(undefined),
    setEncoding: encoding =>
      setSelection(selection && {...selection, encoding}),
  };
}
