import {createStore, type StoreApi} from 'zustand';

/** The state of the simulated phone. Tests and the control panel set its inputs and read its outputs. */
export interface FakeDeviceState {
  isOnline: boolean;
  isForeground: boolean;
  hasMapTiles: boolean;
  languageCode: string;
  /** Added to the real time. */
  clockOffsetMs: number;

  isScreenAwake: boolean;
  sharedTexts: string[];
  crashUserId: string | null;
  reportedErrors: unknown[];
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export function createFakeDevice(): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    hasMapTiles: true,
    languageCode: 'en',
    clockOffsetMs: 0,
    isScreenAwake: false,
    sharedTexts: [],
    crashUserId: null,
    reportedErrors: [],
  }));
}

export function subscribeToField<State, Field extends keyof State>(
  store: StoreApi<State>,
  field: Field,
  listener: (value: State[Field]) => void,
): () => void {
  return store.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) {
      listener(state[field]);
    }
  });
}
