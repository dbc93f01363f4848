import {t} from 'i18next';
import {getPlatform} from '../platform/appPlatform';
import type {Race} from '../services/api/generated';
import {getRaceChannel} from '../services/pushMessages';
import {isAwaitingFirstArrival} from '../services/raceState';
import {createPersistedStore} from './persistedStore';

interface ArrivalReminder {
  raceId: string;
  /** The release time that the estimate assumed. */
  releaseAt: string;
  arrivalAt: string;
}

/** Mirrors the notifications that the system has scheduled. They belong to the phone, not to an account. */
export const useArrivalReminderStore = createPersistedStore<{
  reminders: ArrivalReminder[];
}>('arrivalReminders', {
  reminders: [],
});

function getNotificationId(raceId: string): string {
  return `arrival-reminder-${raceId}`;
}

/** Also omits the reminders that have fired. */
function listOtherReminders(raceId: string): ArrivalReminder[] {
  const nowMs = getPlatform().clock.getTimeMs();
  return useArrivalReminderStore
    .getState()
    .reminders.filter(
      reminder =>
        reminder.raceId !== raceId && Date.parse(reminder.arrivalAt) > nowMs,
    );
}

/** `arrivalAt` must be in the future. */
export async function scheduleReminder(
  race: Race,
  arrivalAt: string,
): Promise<void> {
  await getPlatform().notifications.scheduleNotification(
    {
      id: getNotificationId(race.id),
      title: t('reminder.title'),
      body: t('reminder.body', {raceName: race.name}),
      channel: getRaceChannel(),
      linkPath: `races/${race.id}/results`,
    },
    Date.parse(arrivalAt),
  );
  await useArrivalReminderStore.saveState({
    reminders: [
      ...listOtherReminders(race.id),
      {raceId: race.id, releaseAt: race.releaseAt, arrivalAt},
    ],
  });
}

export async function cancelReminder(raceId: string): Promise<void> {
  await getPlatform().notifications.cancelNotification(
    getNotificationId(raceId),
  );
  await useArrivalReminderStore.saveState({
    reminders: listOtherReminders(raceId),
  });
}

/** Cancels the reminder of each of `races` that has an arrival, has ended or was postponed. */
export function cancelOutdatedReminders(races: Race[]): void {
  for (const {raceId, releaseAt} of useArrivalReminderStore.getState()
    .reminders) {
    const race = races.find(({id}) => id === raceId);
    if (race && (!isAwaitingFirstArrival(race) || race.releaseAt > releaseAt)) {
      cancelReminder(raceId).catch((error: unknown) =>
        getPlatform().crashReporter.reportError(error),
      );
    }
  }
}
