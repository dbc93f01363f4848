import {
  estimateReadingMinutes,
  parseArticleBody,
} from '../../src/utils/articleText';

it.each([
  ['# Dates', {kind: 'heading', text: 'Dates'}],
  ['- Hebi', {kind: 'bulletItem', text: 'Hebi'}],
  ['> Bring water', {kind: 'callout', text: 'Bring water'}],
  ['2. Basket', {kind: 'numberedItem', text: 'Basket', ordinal: 2}],
  ['3、集鸽', {kind: 'numberedItem', text: '集鸽', ordinal: 3}],
])('parses the marker of "%s"', (line, expected) => {
  expect(parseArticleBody(line)).toEqual([expected]);
});

it.each(['#1 bird home', '-3 °C at dawn', '3.5 km', '1、2月停赛', '>500 km'])(
  'keeps "%s" as a paragraph',
  text => {
    expect(parseArticleBody(text)).toEqual([{kind: 'paragraph', text}]);
  },
);

it('skips blank lines', () => {
  expect(parseArticleBody('One\r\n \r\nTwo')).toMatchObject([
    {text: 'One'},
    {text: 'Two'},
  ]);
});

it('estimates the reading time of English by words', () => {
  expect(estimateReadingMinutes('pigeon '.repeat(500))).toBe(3);
});

it('estimates the reading time of Chinese by characters', () => {
  expect(estimateReadingMinutes('鸽'.repeat(1000))).toBe(4);
});
