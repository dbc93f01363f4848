import {create, type StoreApi, type UseBoundStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {getPlatform} from '../platform/appPlatform';

type PersistedStore<State> = UseBoundStore<
  Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>
> & {
  /** Updates the state synchronously and resolves when it is stored. */
  saveState(update: Partial<State>): Promise<void>;
  restoreState(): Promise<void>;
};

/**
 * Creates a store that is kept under `storageKey`, in format version 1. List it in `restorePersistedStores`.
 * Changing a released state's shape needs a new version and a tested migration.
 */
export function createPersistedStore<State extends object>(
  storageKey: string,
  initialState: State,
): PersistedStore<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: 1,
      // The platform is not set while modules load.
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: key => getPlatform().keyValueStorage.getItem(key),
        setItem: (key, value) =>
          getPlatform().keyValueStorage.setItem(key, value),
        removeItem: key => getPlatform().keyValueStorage.removeItem(key),
      })),
      merge: storedState => ({
        ...initialState,
        ...(storedState as Partial<State> | undefined),
      }),
      onRehydrateStorage: () => (_state, error) => {
        if (error) {
          getPlatform().crashReporter.reportError(error);
        }
      },
    }),
  );
  return Object.assign(store, {
    async saveState(update: Partial<State>) {
      await store.setState(update);
    },
    async restoreState() {
      await store.persist.rehydrate();
    },
  });
}
