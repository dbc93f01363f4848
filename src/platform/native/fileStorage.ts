import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {FileStorage} from '../files';

const DIRECTORY_PATH = `${DocumentDirectoryPath}/photos`;

function getFilePath(fileName: string): string {
  return `${DIRECTORY_PATH}/${fileName}`;
}

export const fileStorage: FileStorage = {
  async copyFile(sourceUri, fileName) {
    await mkdir(DIRECTORY_PATH);
    await copyFile(sourceUri, getFilePath(fileName));
  },
  hasFile: fileName => exists(getFilePath(fileName)),
  getFileUri: fileName => `file://${getFilePath(fileName)}`,
  async deleteFile(fileName) {
    // unlink rejects when the file is absent.
    if (await exists(getFilePath(fileName))) {
      await unlink(getFilePath(fileName));
    }
  },
  createFormData({uri, name, mimeType}) {
    const formData = new FormData();
    // Android rejects a file part without a type.
    formData.append('file', {uri, name, type: mimeType});
    return Promise.resolve(formData);
  },
};
