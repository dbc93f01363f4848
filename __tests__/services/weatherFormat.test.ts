import {
  formatSignedNumber,
  formatTemperature,
  getSkyKind,
} from '../../src/services/weatherFormat';

it.each([
  ['clearsky_polartwilight', 'clearsky'],
  ['partlycloudy_night', 'partlycloudy'],
  ['cloudy', 'cloudy'],
  ['lightrainshowers_day', 'showers'],
  ['heavyrain', 'rain'],
  ['snowshowers_day', 'snow'],
  ['lightssleetshowersandthunder_day', 'thunder'],
])('shows the symbol %s as %s', (symbol, expectedKind) => {
  expect(getSkyKind(symbol)).toBe(expectedKind);
});

it.each([
  [2.14, '+2.1'],
  [-0.9, '−0.9'],
  [-0.04, '0.0'],
])('formats the wind component %d as %s', (value, expectedText) => {
  expect(formatSignedNumber(value)).toBe(expectedText);
});

it('formats a temperature just below zero without a sign', () => {
  expect(formatTemperature(-0.3)).toBe('0°');
});
