import {addEventListener, configure} from '@react-native-community/netinfo';
import type {Connectivity} from '../device';

/** Probes the API, because the library's default host is unreachable from mainland China. */
export function createConnectivity(apiUrl: string): Connectivity {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A 5xx response also proves a connection; requests then show the server's own error.
    reachabilityTest: response =>
      Promise.resolve(response.ok || response.status >= 500),
    // Otherwise Android ignores reachabilityUrl.
    useNativeReachability: false,
  });
  return {
    subscribe: listener =>
      // Both fields are null until the first probe ends, which does not mean offline.
      addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}
