import fc from 'fast-check';
import {expect, it} from 'vitest';
import {
  getRingKey,
  normalizeRingNumber,
} from '../../src/modules/rings/ringNumber.js';

const PROPERTY_OPTIONS = {seed: 20261114, numRuns: 500};

const chineseRingArbitrary = fc.stringMatching(/^20\d\d-\d\d-\d{7}$/);
const foreignRingArbitrary = fc.stringMatching(
  /^(NL|BELG|DV|香港)-\d\d-\d{5,7}$/,
);
const separatorArbitrary = fc.constantFrom('-', '', ' ', '.', '/', ' - ', '—');

function convertToFullWidth(text: string) {
  return text.replace(/[!-~]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

it('gives every spelling of a Chinese ring its stored form', () => {
  fc.assert(
    fc.property(
      chineseRingArbitrary,
      separatorArbitrary,
      fc.constantFrom('', 'CHN', 'chn '),
      fc.constantFrom('', 't', '幼'),
      (ring, separator, prefix, mark) => {
        expect(
          normalizeRingNumber(prefix + ring.replaceAll('-', separator) + mark),
        ).toBe(ring);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('ignores a space anywhere in a Chinese ring', () => {
  fc.assert(
    fc.property(chineseRingArbitrary, fc.nat(15), (ring, index) => {
      expect(
        normalizeRingNumber(`${ring.slice(0, index)} ${ring.slice(index)}`),
      ).toBe(ring);
    }),
    PROPERTY_OPTIONS,
  );
});

it('ignores character width and letter case', () => {
  fc.assert(
    fc.property(fc.oneof(chineseRingArbitrary, foreignRingArbitrary), ring => {
      expect(normalizeRingNumber(convertToFullWidth(ring.toLowerCase()))).toBe(
        ring,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives a foreign ring one key with any separator', () => {
  fc.assert(
    fc.property(foreignRingArbitrary, separatorArbitrary, (ring, separator) => {
      expect(
        getRingKey(normalizeRingNumber(ring.replaceAll('-', separator)) ?? ''),
      ).toBe(ring.replaceAll('-', ''));
    }),
    PROPERTY_OPTIONS,
  );
});

it('leaves any stored form unchanged', () => {
  const fragmentArbitrary = fc.constantFrom(
    '2024',
    '24',
    '10',
    '0123456',
    '123456',
    'CHN',
    'NL',
    't',
    '香港',
    '-',
    ' ',
    '.',
  );
  fc.assert(
    fc.property(fc.string({unit: fragmentArbitrary}), text => {
      const ringNumber = normalizeRingNumber(text);
      fc.pre(ringNumber !== undefined);

      expect(normalizeRingNumber(ringNumber)).toBe(ringNumber);
    }),
    PROPERTY_OPTIONS,
  );
});
