import type {RoutingClient} from '../src/clients/routingClient.js';

export function createFakeRoutingClient(): RoutingClient {
  return {};
}
