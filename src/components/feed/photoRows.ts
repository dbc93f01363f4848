interface PhotoRow {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The width of the whole row divided by its height. */
  aspectRatio: number;
}

function getRowAspectRatio(cellCount: number): number {
  if (cellCount === 1) {
    return 1.5;
  }
  return cellCount === 2 ? 2.5 : 3;
}

/** Splits photos into rows without an empty cell. The first row takes the remainder, so its photos are larger. */
export function computePhotoRows(photoCount: number): PhotoRow[] {
  const columnCount = photoCount === 4 ? 2 : 3;
  const rows: PhotoRow[] = [];
  for (let endIndex = photoCount; endIndex > 0; endIndex -= columnCount) {
    const startIndex = Math.max(0, endIndex - columnCount);
    rows.unshift({
      startIndex,
      endIndex,
      aspectRatio: getRowAspectRatio(endIndex - startIndex),
    });
  }
  return rows;
}
