import type {StringStore} from '../fakes/fakeStorage';

export const localStorageStore: StringStore = {
  get: key => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
};

/** Photos exceed the localStorage quota, so they are kept in the Cache API and mirrored in memory. */
export async function openBrowserFileStore(): Promise<StringStore> {
  const cache = await caches.open('files');
  const files = new Map<string, string | undefined>();
  for (const request of await cache.keys()) {
    files.set(
      new URL(request.url).pathname.slice(1),
      await (await cache.match(request))?.text(),
    );
  }
  return {
    get: fileName => files.get(fileName),
    set(fileName, dataUri) {
      files.set(fileName, dataUri);
      return cache.put(`/${fileName}`, new Response(dataUri));
    },
    delete(fileName) {
      files.delete(fileName);
      return cache.delete(`/${fileName}`);
    },
  };
}
