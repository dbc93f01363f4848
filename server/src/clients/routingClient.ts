export type RoutingClient = object;

export function createOsrmClient(options: {url: string}): RoutingClient {
  return options;
}
