import {expect, it} from 'vitest';
import {normalizeProvince} from '../../src/modules/organizers/provinces.js';

it.each([
  ['hebei ', 'Hebei'],
  ['河北', 'Hebei'],
  ['河北省', 'Hebei'],
  ['Hebei Province', 'Hebei'],
  ['ＨＥＢＥＩ', 'Hebei'],
  ['北京市', 'Beijing'],
  ['内蒙古自治区', 'Inner Mongolia'],
  ['广西壮族自治区', 'Guangxi'],
  ['新疆维吾尔自治区', 'Xinjiang'],
  ['hongkong', 'Hong Kong'],
  ['山西', 'Shanxi'],
  ['陕西', 'Shaanxi'],
])('normalizes "%s" to %s', (input, expected) => {
  expect(normalizeProvince(input)).toBe(expected);
});

it('keeps the name of another region, with single spaces', () => {
  expect(normalizeProvince(' Antwerp   Province ')).toBe('Antwerp Province');
});
