// English and Simplified Chinese group digits identically.
const countFormat = new Intl.NumberFormat('en-US');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Returns undefined for a `total` that an organizer has left at 0 or typed below `part`. */
export function formatKnownTotal(
  part: number,
  total: number,
): string | undefined {
  return total > 0 && total >= part ? formatCount(total) : undefined;
}

/** Result sheets print speeds without a thousands separator. */
export function formatSpeed(speedMpm: number, decimalCount = 3): string {
  return speedMpm.toFixed(decimalCount);
}

/** Returns the number of kilometres, without the unit. */
export function formatKilometers(distanceM: number, decimalCount = 0): string {
  return (distanceM / 1000).toFixed(decimalCount);
}
