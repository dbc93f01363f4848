interface RaceOffsets {
  /** The offset at the release, such as +02:00. */
  utcOffset: string;
  offsetChange: {startsAt: string; utcOffset: string} | null;
}

/** Returns the offset of the race's time zone at `instant`, which lies between the release and the last possible arrival. */
export function getRaceOffset(
  {utcOffset, offsetChange}: RaceOffsets,
  instant: string | number,
): string {
  return offsetChange && new Date(instant) >= new Date(offsetChange.startsAt)
    ? offsetChange.utcOffset
    : utcOffset;
}
