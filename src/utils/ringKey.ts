/** Returns the value that the server matches and sorts a stored ring number by. */
export function getRingKey(ringNumber: string): string {
  return ringNumber.replace(/-/g, '');
}
