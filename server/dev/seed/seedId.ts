/** Returns a fixed UUID, so that tests and screenshots can link to a seeded row. */
export function createSeedId(serial: number): string {
  return `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}
