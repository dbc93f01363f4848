import type {AxiosError} from 'axios';
import {client} from './generated/client.gen';
import {getProblem} from './problem';

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 20_000;

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  handleUnauthorized: () => void;
}

export function configureApiClient({
  apiUrl,
  getToken,
  handleUnauthorized,
}: ApiClientOptions): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: getToken,
  });
  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(undefined, (error: AxiosError) => {
    // A late 401 for an earlier session must not end the current one.
    const isCurrentToken =
      error.config?.headers.Authorization === `Bearer ${getToken() ?? ''}`;
    if (getProblem(error)?.status === 401 && isCurrentToken) {
      handleUnauthorized();
    }
    throw error;
  });
}
