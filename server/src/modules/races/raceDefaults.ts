import {tz, type TZDate} from '@date-fns/tz';
import {addDays, addMinutes, format, parseISO, subMinutes} from 'date-fns';
import {getTimes} from 'suncalc';
import type {RaceDefaults, RaceDefaultsQuery} from './schemas.js';
import {getDefaultTimeZone} from './timeZones.js';

const TWILIGHT_MINUTES = 30;

/** Returns the window from 30 minutes after sunset on the day of `release` to 30 minutes before the next sunrise. */
function proposeNeutralization(
  release: TZDate,
  timeZone: string,
  lat: number,
  lng: number,
): RaceDefaults['neutralization'] {
  const utcOffsetMinutes = -release.getTimezoneOffset();
  const {sunset} = getTimes(release, lat, lng, 0, utcOffsetMinutes);
  const {sunrise} = getTimes(
    addDays(release, 1),
    lat,
    lng,
    0,
    utcOffsetMinutes,
  );
  if (!sunset || !sunrise) {
    return null;
  }
  const start = addMinutes(sunset, TWILIGHT_MINUTES);
  const end = subMinutes(sunrise, TWILIGHT_MINUTES);
  if (start >= end) {
    return null;
  }
  return {
    startTime: format(start, 'HH:mm', {in: tz(timeZone)}),
    endTime: format(end, 'HH:mm', {in: tz(timeZone)}),
  };
}

export function computeRaceDefaults({
  endLat,
  endLng,
  releaseDate,
  releaseTime,
  timeZone = getDefaultTimeZone(endLat, endLng),
}: RaceDefaultsQuery): RaceDefaults {
  const release = parseISO(`${releaseDate}T${releaseTime}`, {in: tz(timeZone)});
  return {
    timeZone,
    utcOffset: format(release, 'xxx'),
    neutralization: proposeNeutralization(release, timeZone, endLat, endLng),
  };
}
