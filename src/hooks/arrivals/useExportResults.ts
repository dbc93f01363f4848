import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {t} from 'i18next';
import {getPlatform} from '../../platform/appPlatform';
import {exportResults, type Race} from '../../services/api/generated';
import {showErrorToast, showToast} from '../../services/toast';
import {getLanguage} from '../../services/translations';

const DOWNLOAD_TIMEOUT_MS = 120_000;

async function saveResultsFile(race: Race): Promise<void> {
  const {data} = await exportResults({
    path: {id: race.id},
    query: {language: getLanguage()},
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const isSaved = await getPlatform().documentPicker.saveTextFile({
    name: `${race.name.replace(/[\\/:*?"<>|]/g, '-')}.csv`,
    mimeType: 'text/csv',
    // Decoding the response drops the byte order mark, without which Excel garbles Chinese.
    text: data.replace(/^\ufeff?/, '\ufeff'),
  });
  if (isSaved) {
    showToast({message: t('consoleResults.exported')});
  }
}

export function useExportResults(): UseMutationResult<void, unknown, Race> {
  return useMutation({mutationFn: saveResultsFile, onError: showErrorToast});
}
