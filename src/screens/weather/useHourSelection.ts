import {useMemo, useState} from 'react';
import {useCurrentTimeMs} from '../../hooks/device/useCurrentTimeMs';
import type {ArrivalEstimate, LineWeather} from '../../services/api/generated';
import {
  findHour,
  findNextBestHour,
  getRaceWeatherTimeMs,
  listWeatherHours,
  type WeatherHour,
} from '../../services/weatherHours';
import type {WeatherSubject} from './weatherSubject';

type SubjectRace = WeatherSubject['race'];

export interface HourSelection {
  hours: WeatherHour[];
  hour: WeatherHour;
  /** True once a race's release is past, when an hour no longer stands for a possible release. */
  isReleased: boolean;
  /** The race's own estimate in the hour of its release and after the release; otherwise the hour's. */
  estimate: ArrivalEstimate | undefined;
  selectTimeMs: (timeMs: number) => void;
}

function getDefaultTimeMs(
  hours: WeatherHour[],
  race: SubjectRace,
  nowMs: number,
): number {
  return race
    ? getRaceWeatherTimeMs(race, nowMs)
    : (findNextBestHour(hours, nowMs)?.timeMs ?? nowMs);
}

/** The selection is a time, not an index, so it survives a refetch that shifts the hours. Undefined without hours. */
export function useHourSelection(
  weather: LineWeather,
  race: SubjectRace,
): HourSelection | undefined {
  const nowMs = useCurrentTimeMs();
  const hours = useMemo(() => listWeatherHours(weather), [weather]);
  const [selectedTimeMs, selectTimeMs] = useState<number>();
  const hour = findHour(
    hours,
    selectedTimeMs ?? getDefaultTimeMs(hours, race, nowMs),
  );
  if (!hour) {
    return undefined;
  }
  if (race && race.status !== 'upcoming' && race.status !== 'draft') {
    return {
      hours,
      hour,
      isReleased: true,
      estimate: race.arrivalEstimate,
      selectTimeMs,
    };
  }
  const isRaceHour =
    race !== undefined && hour === findHour(hours, Date.parse(race.releaseAt));
  const estimate =
    (isRaceHour ? race.arrivalEstimate : undefined) ?? hour.estimate;
  return {hours, hour, isReleased: false, estimate, selectTimeMs};
}
