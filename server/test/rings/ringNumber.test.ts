import {expect, it} from 'vitest';
import {
  getRingKey,
  normalizeRingNumber,
} from '../../src/modules/rings/ringNumber.js';

it.each([
  ['2024-10-0123456', '2024-10-0123456'],
  ['chn 2024-10-0123456', '2024-10-0123456'],
  ['24-10-0123456', '2024-10-0123456'],
  ['2024100123456', '2024-10-0123456'],
  ['2024.10.0123456', '2024-10-0123456'],
  ['２０２４－１０－０１２３４５６', '2024-10-0123456'],
  ['2018-05-0123456t', '2018-05-0123456'],
  ['2018-05-0123456幼', '2018-05-0123456'],
  ['2009-01-123456', '2009-01-0123456'],
  ['NL14-1234567', 'NL-14-1234567'],
  ['2018-香港-123456', '2018-香港-123456'],
])('normalizes %s to %s', (input, expected) => {
  expect(normalizeRingNumber(input)).toBe(expected);
});

it.each([
  '2024-10-123456',
  'CHN 2024-10-123456',
  '24-000965',
  '2024-1O-0123456',
  '=NL141234567',
  '',
])('refuses "%s"', input => {
  expect(normalizeRingNumber(input)).toBeUndefined();
});

it('gives a foreign ring the same key with and without separators', () => {
  expect(['NL-14-1234567', 'NL-141234567'].map(getRingKey)).toEqual([
    'NL141234567',
    'NL141234567',
  ]);
});
