export type ForecastClient = object;

export function createMetNorwayClient(options: {
  contact: string;
}): ForecastClient {
  return options;
}
