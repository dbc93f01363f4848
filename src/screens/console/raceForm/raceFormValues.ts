import {millisecondsInMinute} from 'date-fns/constants';
import type {
  Race,
  RaceDefaults,
  RaceInput,
} from '../../../services/api/generated';
import {getRaceLine} from '../../../utils/greatCircle';
import {
  convertToInstant,
  convertToLocalDateTime,
} from '../../../utils/localDateTime';
import type {RaceFormOutput, RaceFormValues} from './raceFormSchema';

export const NEW_RACE_VALUES: RaceFormValues = {
  name: '',
  releasePoint: null,
  releaseAt: null,
  loftPoint: null,
  kind: 'race',
  releaseSiteName: '',
  entryCount: '',
  prizeCount: '',
  basketingAt: null,
  closingAt: null,
  timeZone: null,
  officialDistanceKm: '',
  releaseSeconds: '',
  speedDecimalCount: 3,
  hasNeutralization: false,
  neutralizationStartTime: null,
  neutralizationEndTime: null,
};

/** Zero and null leave the field empty. */
function formatOptionalNumber(value: number | null): string {
  return value ? String(value) : '';
}

export function convertToFormValues(race: Race): RaceFormValues {
  const {start, end} = getRaceLine(race);
  const {utcOffset, basketingAt, closingAt, officialDistanceM, neutralization} =
    race;
  return {
    name: race.name,
    releasePoint: start,
    releaseAt: convertToLocalDateTime(race.releaseAt, utcOffset),
    loftPoint: end,
    kind: race.kind,
    releaseSiteName: race.releaseSiteName ?? '',
    entryCount: formatOptionalNumber(race.entryCount),
    prizeCount: formatOptionalNumber(race.prizeCount),
    basketingAt: basketingAt && convertToLocalDateTime(basketingAt, utcOffset),
    closingAt: closingAt && convertToLocalDateTime(closingAt, utcOffset),
    timeZone: race.timeZone,
    officialDistanceKm: formatOptionalNumber(
      officialDistanceM && officialDistanceM / 1000,
    ),
    releaseSeconds: formatOptionalNumber(
      (Date.parse(race.releaseAt) % millisecondsInMinute) / 1000,
    ),
    speedDecimalCount: race.speedDecimalCount,
    hasNeutralization: neutralization !== null,
    neutralizationStartTime: neutralization?.startTime ?? null,
    neutralizationEndTime: neutralization?.endTime ?? null,
  };
}

/** Returns null also when a time was neither chosen nor proposed. */
function resolveNeutralization(
  values: RaceFormOutput,
  {neutralization}: RaceDefaults,
): Race['neutralization'] {
  const startTime = values.neutralizationStartTime ?? neutralization?.startTime;
  const endTime = values.neutralizationEndTime ?? neutralization?.endTime;
  return values.hasNeutralization && startTime && endTime
    ? {startTime, endTime}
    : null;
}

/** Every time takes the offset at the release, which is also the offset that the app displays it in. */
export function convertToRaceInput(
  values: RaceFormOutput,
  defaults: RaceDefaults,
): RaceInput {
  const {utcOffset, timeZone} = defaults;
  const {basketingAt, closingAt, officialDistanceKm} = values;
  const releaseMs =
    Date.parse(convertToInstant(values.releaseAt, utcOffset)) +
    Math.round((values.releaseSeconds ?? 0) * 1000);
  return {
    name: values.name,
    releaseLat: values.releasePoint.lat,
    releaseLng: values.releasePoint.lng,
    endLat: values.loftPoint.lat,
    endLng: values.loftPoint.lng,
    releaseAt: new Date(releaseMs).toISOString(),
    kind: values.kind,
    releaseSiteName: values.releaseSiteName || null,
    entryCount: values.entryCount ?? 0,
    prizeCount: values.prizeCount,
    basketingAt: basketingAt && convertToInstant(basketingAt, utcOffset),
    closingAt: closingAt && convertToInstant(closingAt, utcOffset),
    timeZone,
    officialDistanceM:
      officialDistanceKm && Math.round(officialDistanceKm * 1000),
    speedDecimalCount: values.speedDecimalCount,
    neutralization: resolveNeutralization(values, defaults),
  };
}
