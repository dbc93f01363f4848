import {useActionQueueStore} from './actionQueue/actionQueueStore';
import {useArrivalReminderStore} from './arrivalReminderStore';
import {usePostDraftStore} from './postDraftStore';
import {useSessionStore} from './sessionStore';
import {useSettingsStore} from './settingsStore';
import {sessionRecordStore} from './venueNavigation/navigationStore';

export async function restorePersistedStores(): Promise<void> {
  // A store cannot register itself: Metro's inline requires evaluate its module only at its first use.
  const stores = [
    useActionQueueStore,
    useArrivalReminderStore,
    usePostDraftStore,
    useSessionStore,
    useSettingsStore,
    sessionRecordStore,
  ];
  await Promise.all(stores.map(store => store.restoreState()));
}
