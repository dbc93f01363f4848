import en from '../../translations/en.json';
import zhHans from '../../translations/zh-Hans.json';

/** Maps each key to its placeholder names. Chinese has no singular, so `_one` keys are left out. */
function listPlaceholders(translations: object, prefix = '') {
  return Object.entries(translations)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, [...new Set(value.match(/(?<=\{\{)\w+/g))].sort()]]
        : listPlaceholders(value, `${prefix}${key}.`),
    );
}

it('has the same keys and placeholders in both languages', () => {
  expect(Object.fromEntries(listPlaceholders(zhHans))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
