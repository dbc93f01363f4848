import {t} from 'i18next';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Wind from 'iconsax-react-nativejs/dist/esm/Wind';
import type {WeatherState} from '../../hooks/weather/useWeatherState';
import {computeDayOffset, formatInstant} from '../../services/timeFormat';
import type {MapNotice} from '../map/mapChips';
import {WeatherUnavailableGlyph} from './weatherGlyphs';

function formatFetchTime(
  fetchedAt: string,
  utcOffset: string | undefined,
): string {
  const time = formatInstant(fetchedAt, 'time', utcOffset);
  return computeDayOffset(fetchedAt, utcOffset) === 0
    ? time
    : `${formatInstant(fetchedAt, 'monthDay', utcOffset)} ${time}`;
}

/** Returns what the map says about `state`; a fresh forecast needs no notice. */
export function createWeatherNotice(
  state: WeatherState,
  utcOffset: string | undefined,
): MapNotice | undefined {
  switch (state.status) {
    case 'fresh':
      return undefined;
    case 'loading':
      return {
        text: t('weather.loading'),
        icon: Wind,
        iconColor: 'onOverlaySecondary',
      };
    case 'stale':
      return {
        text: t('weather.updatedAt', {
          time: formatFetchTime(state.weather.fetchedAt, utcOffset),
        }),
        icon: Clock,
        iconColor: 'textWarning',
      };
    case 'stored':
      return {
        text: t('weather.atRelease'),
        icon: Clock,
        iconColor: 'textAccent',
      };
    case 'beyondForecast':
      return {
        text: t('weather.availableOn', {
          date: formatInstant(state.availableAt, 'monthDay', utcOffset),
        }),
        icon: Calendar,
        iconColor: 'textAccent',
      };
    case 'notStored':
      return {
        text: t('weather.notStored'),
        icon: WeatherUnavailableGlyph,
        iconColor: 'onOverlaySecondary',
      };
    case 'unavailable':
      return {
        text: t('weather.unavailable'),
        icon: WeatherUnavailableGlyph,
        iconColor: 'textWarning',
      };
  }
}
