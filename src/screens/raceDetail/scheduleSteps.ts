import {t} from 'i18next';
import type {ArrivalEstimate, Race} from '../../services/api/generated';
import {isRaceReleased} from '../../services/raceState';
import {
  formatDay,
  formatForeignOffset,
  formatInstant,
} from '../../services/timeFormat';
import {formatArrivalWindow} from '../../services/weatherFormat';
import {getRaceOffset} from '../../utils/raceOffset';

export interface ScheduleStep {
  label: string;
  dayText: string;
  timeText: string;
  isDone: boolean;
  note?: string;
}

type StepTime = Pick<ScheduleStep, 'dayText' | 'timeText'>;
type EstimatedWindow = ArrivalEstimate['window'] | undefined;

function formatStepTime(instant: string, utcOffset: string): StepTime {
  return {
    dayText: formatDay(instant, utcOffset),
    timeText: formatInstant(instant, 'time', utcOffset),
  };
}

function formatEstimate(
  race: Race,
  window: EstimatedWindow,
): StepTime | undefined {
  if (!window) {
    return undefined;
  }
  const utcOffset = getRaceOffset(race, window.earliestAt);
  return {
    dayText: formatDay(window.earliestAt, utcOffset),
    timeText: formatArrivalWindow(window, utcOffset),
  };
}

function createReleaseStep(race: Race): ScheduleStep {
  const {firstArrivalAt, releaseSiteName} = race;
  const isDone = isRaceReleased(race) || firstArrivalAt !== null;
  const offset = formatForeignOffset(race.releaseAt, race.utcOffset);
  const labelKey = isDone ? 'released' : 'release';
  return {
    ...formatStepTime(race.releaseAt, race.utcOffset),
    label: releaseSiteName
      ? t(`raceDetail.${labelKey}At`, {site: releaseSiteName})
      : t(`raceDetail.${labelKey}`),
    note: offset && t('raceDetail.timesIn', {offset}),
    isDone,
  };
}

function createArrivalStep(
  race: Race,
  estimate: StepTime | undefined,
): ScheduleStep | undefined {
  const {firstArrivalAt} = race;
  if (firstArrivalAt) {
    return {
      ...formatStepTime(firstArrivalAt, getRaceOffset(race, firstArrivalAt)),
      label: t('raceDetail.firstArrival'),
      note:
        estimate && t('raceDetail.estimateWas', {window: estimate.timeText}),
      isDone: true,
    };
  }
  if (!estimate || race.status === 'cancelled') {
    return undefined;
  }
  return {
    ...estimate,
    label: t('raceDetail.firstArrivals'),
    note: t('raceDetail.estimate'),
    isDone: false,
  };
}

/**
 * Lists the steps that have a time. Arrivals follow a change of the UTC offset. Basketing and closing keep the
 * offset of the release, with which the race form stored them, so they read as the organizer typed them.
 */
export function listScheduleSteps(
  race: Race,
  estimatedWindow: EstimatedWindow,
  nowMs: number,
): ScheduleStep[] {
  const {status, basketingAt, closingAt, utcOffset} = race;
  const hasPassed = (instant: string): boolean =>
    status !== 'cancelled' && Date.parse(instant) <= nowMs;
  const basketingStep = basketingAt
    ? {
        ...formatStepTime(basketingAt, utcOffset),
        label: t('raceDetail.basketing'),
        isDone: race.hasEntryList || hasPassed(basketingAt),
      }
    : undefined;
  const closingStep = closingAt
    ? {
        ...formatStepTime(closingAt, utcOffset),
        label: t('raceDetail.closing'),
        isDone: status === 'finished' || hasPassed(closingAt),
      }
    : undefined;
  return [
    basketingStep,
    createReleaseStep(race),
    createArrivalStep(race, formatEstimate(race, estimatedWindow)),
    closingStep,
  ].filter(step => step !== undefined);
}
