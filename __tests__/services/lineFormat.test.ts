import {
  formatBearing,
  formatCompassPoint,
  formatLineKilometers,
} from '../../src/services/lineFormat';
import {initializeTranslations} from '../../src/services/translations';

beforeAll(() => initializeTranslations('en'));

it('formats a bearing just west of north as 0°', () => {
  expect(formatBearing(359.7)).toBe('0°');
});

it.each([
  [23, 'NNE'],
  [180, 'S'],
  [355, 'N'],
])('names the bearing %d° %s', (bearingDeg, expectedText) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expectedText);
});

it.each([
  [0, '0'],
  [1440, '1.4'],
  [298_066, '298'],
])('formats %d m as %s km', (distanceM, expectedText) => {
  expect(formatLineKilometers(distanceM)).toBe(expectedText);
});
