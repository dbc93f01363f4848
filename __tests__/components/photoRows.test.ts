import {computePhotoRows} from '../../src/components/feed/photoRows';

it.each([
  [1, [1]],
  [2, [2]],
  [4, [2, 2]],
  [5, [2, 3]],
  [6, [3, 3]],
  [7, [1, 3, 3]],
  [8, [2, 3, 3]],
  [9, [3, 3, 3]],
])('arranges %i photos in rows of %j', (photoCount, expectedCellCounts) => {
  const rows = computePhotoRows(photoCount);

  expect(rows.map(row => row.endIndex - row.startIndex)).toEqual(
    expectedCellCounts,
  );
});
