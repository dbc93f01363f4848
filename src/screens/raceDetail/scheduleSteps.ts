import {t} from 'i18next';
import type {ArrivalEstimate, Race} from '../../services/api/generated';
import {formatInstant} from '../../services/timeFormat';
import {formatArrivalWindow} from '../../services/weatherFormat';

export interface ScheduleStep {
  label: string;
  /** Gives the day that is shown before `timeText`. */
  instant: string;
  timeText: string;
  isDone: boolean;
  note?: string;
}

/** Lists the steps that have a time. `arrivalWindow` is the estimate for the first arrivals. */
export function listScheduleSteps(
  race: Race,
  arrivalWindow: ArrivalEstimate['window'] | undefined,
  nowMs: number,
): ScheduleStep[] {
  const {
    status,
    basketingAt,
    releaseSiteName,
    firstArrivalAt,
    closingAt,
    utcOffset,
  } = race;
  const steps: ScheduleStep[] = [];
  function addStep(step: Omit<ScheduleStep, 'timeText'>): void {
    steps.push({
      ...step,
      timeText: formatInstant(step.instant, 'time', utcOffset),
    });
  }
  const hasPassed = (instant: string): boolean =>
    status !== 'cancelled' && Date.parse(instant) <= nowMs;

  if (basketingAt) {
    addStep({
      label: t('raceDetail.basketing'),
      instant: basketingAt,
      isDone: race.hasEntryList || hasPassed(basketingAt),
    });
  }

  const isReleased =
    status === 'live' || status === 'finished' || firstArrivalAt !== null;
  const releaseKey = isReleased ? 'released' : 'release';
  addStep({
    label: releaseSiteName
      ? t(`raceDetail.${releaseKey}At`, {site: releaseSiteName})
      : t(`raceDetail.${releaseKey}`),
    instant: race.releaseAt,
    isDone: isReleased,
  });

  if (firstArrivalAt) {
    addStep({
      label: t('raceDetail.firstArrival'),
      instant: firstArrivalAt,
      isDone: true,
      note: arrivalWindow
        ? t('raceDetail.estimateWas', {
            window: formatArrivalWindow(arrivalWindow, utcOffset),
          })
        : undefined,
    });
  } else if (arrivalWindow && status !== 'cancelled') {
    steps.push({
      label: t('raceDetail.firstArrivals'),
      note: t('raceDetail.estimate'),
      instant: arrivalWindow.earliestAt,
      timeText: formatArrivalWindow(arrivalWindow, utcOffset),
      isDone: false,
    });
  }

  if (closingAt) {
    addStep({
      label: t('raceDetail.closing'),
      instant: closingAt,
      isDone: status === 'finished' || hasPassed(closingAt),
    });
  }
  return steps;
}
