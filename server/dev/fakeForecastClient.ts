export interface FakeForecastClient {
  /** While false, every request fails. */
  isAvailable: boolean;
}

export function createFakeForecastClient(): FakeForecastClient {
  return {isAvailable: true};
}
