import {setPlatform} from '../../src/platform/appPlatform';
import {
  formatDay,
  formatDuration,
  formatForeignOffset,
  formatInstant,
} from '../../src/services/timeFormat';
import {initializeTranslations} from '../../src/services/translations';
import {platform, setClock} from '../support/environment';

beforeEach(async () => {
  setPlatform(platform);
  setClock('2026-11-07T13:24:00+08:00');
  await initializeTranslations('en');
});

it.each([
  ['+08:00', '06:00'],
  ['-03:30', '18:30'],
])('formats a time at the offset %s', (utcOffset, expected) => {
  expect(formatInstant('2026-11-13T22:00:00Z', 'time', utcOffset)).toBe(
    expected,
  );
});

it.each([
  ['2026-11-07T23:59:00+08:00', 'Today'],
  ['2026-11-08T00:01:00+08:00', 'Tomorrow'],
  ['2026-11-14T07:15:00+08:00', 'Sat 14 Nov'],
  ['2025-10-05T08:18:00+08:00', '5 Oct 2025'],
])("names the day of %s in the race's zone", (instant, expected) => {
  expect(formatDay(instant, '+08:00')).toBe(expected);
});

it('formats a day in Chinese', async () => {
  await initializeTranslations('zh-Hans');

  expect(formatDay('2026-11-14T07:15:00+08:00', '+08:00')).toBe(
    '11月14日 周六',
  );
});

it("names an offset that differs from the phone's", () => {
  expect(formatForeignOffset('2026-11-14T00:00:00Z', '+07:20')).toBe(
    'UTC+7:20',
  );
});

it('formats a duration in its two largest units', () => {
  expect(formatDuration((18 * 60 + 6) * 60_000)).toBe('18 h 6 min');
});
