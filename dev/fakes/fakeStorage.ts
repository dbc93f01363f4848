import type {FileStorage} from '../../src/platform/files';
import type {KeyValueStorage, TokenStorage} from '../../src/platform/storage';

/** A Map in tests; the preview passes stores that survive a reload. */
export interface StringStore {
  get(key: string): string | null | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
}

const TOKEN_KEY = 'keychainToken';

export function createFakeKeyValueStorage(store: StringStore): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(store.get(key) ?? null),
    async setItem(key, value) {
      await store.set(key, value);
    },
    async removeItem(key) {
      await store.delete(key);
    },
  };
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: token => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}

/** A fake file's URI is a base64 data URI that holds its contents. */
export function createFakeFileStorage(store: StringStore): FileStorage {
  return {
    async copyFile(sourceUri, fileName) {
      await store.set(fileName, sourceUri);
    },
    hasFile: fileName => Promise.resolve(Boolean(store.get(fileName))),
    getFileUri: fileName => store.get(fileName) ?? 'data:,',
    async deleteFile(fileName) {
      await store.delete(fileName);
    },
    createFormData({uri, name, mimeType}) {
      const bytes = Uint8Array.from(
        atob(uri.slice(uri.indexOf(',') + 1)),
        character => character.charCodeAt(0),
      );
      const formData = new FormData();
      formData.append('file', new Blob([bytes], {type: mimeType}), name);
      return Promise.resolve(formData);
    },
  };
}
