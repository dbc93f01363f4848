import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type {DocumentPicker} from '../files';

function ignoreCancellation(error: unknown): undefined {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return undefined;
  }
  throw error;
}

/** The file is uploaded for the preview and again to confirm, and the picker's URI can expire in between. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    // Android providers also report CSV files as plain text or as .xls.
    const acceptedTypes = [
      types.csv,
      types.plainText,
      types.xls,
      types.xlsx,
    ].flat();
    const [file] =
      (await pick({type: acceptedTypes}).catch(ignoreCancellation)) ?? [];
    if (!file) {
      return undefined;
    }
    return {
      // Android cannot copy an empty file; the server refuses it with its own message.
      uri: file.size === 0 ? file.uri : await copyToCache(file.uri),
      name: file.name ?? 'import',
      mimeType: file.type ?? 'application/octet-stream',
      sizeBytes: file.size ?? undefined,
    };
  },

  async saveTextFile({name, mimeType, text}) {
    const fileName = name.replace(/[/\\:]/g, '-');
    await writeFile(`${CachesDirectoryPath}/${fileName}`, text, 'utf8');
    const sourceUris = [
      `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`,
    ];
    const [result] =
      (await saveDocuments({sourceUris, fileName, mimeType, copy: true}).catch(
        ignoreCancellation,
      )) ?? [];
    if (result?.error) {
      throw new Error(`saveDocuments failed: ${result.error}`);
    }
    return result !== undefined;
  },
};
