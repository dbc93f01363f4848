import {
  computeChartLayout,
  positionLabels,
} from '../../src/components/charts/chartLayout';

function listShownLabels(labels: string[], width: number) {
  const xTicks = labels.map((label, value) => ({label, value}));
  const layout = computeChartLayout({points: [], xTicks, height: 100}, width);
  return positionLabels(xTicks, layout).map(({label}) => label);
}

it('shows every label that fits', () => {
  expect(listShownLabels(['13:00', '13:30', '14:00'], 300)).toEqual([
    '13:00',
    '13:30',
    '14:00',
  ]);
});

it('keeps the first and the last label when labels overlap', () => {
  expect(listShownLabels(['Mon 13:00', 'Mon 23:00', 'Now'], 180)).toEqual([
    'Mon 13:00',
    'Now',
  ]);
});

it('shows a single label once', () => {
  expect(listShownLabels(['13:00'], 300)).toEqual(['13:00']);
});
