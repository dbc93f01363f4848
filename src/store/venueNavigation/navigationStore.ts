import {create} from 'zustand';
import {createPersistedStore} from '../persistedStore';
import type {NavigationEnding} from './navigationRules';
import type {NavigationSession, Venue} from './navigationSession';

export interface NavigationOutcome {
  venue: Venue;
  ending: NavigationEnding;
}

interface VenueNavigationState {
  session?: NavigationSession;
  /** How the last session ended, until the user has seen it. */
  outcome?: NavigationOutcome;
}

export const useVenueNavigationStore = create<VenueNavigationState>(() => ({}));

/** Set while a session runs, so that a launch can detect a killed one. It holds no position of the user. */
export const sessionRecordStore = createPersistedStore<{
  record: Pick<NavigationSession, 'venue' | 'startedAtMs'> | null;
}>('navigationSession', {record: null});

export function dismissOutcome(): void {
  useVenueNavigationStore.setState({outcome: undefined});
}
