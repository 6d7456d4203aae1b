import { type AxiosError, type AxiosRequestConfig, type AxiosResponse, create } from 'axios';

import { ApiError, readProblem, toApiError } from './ApiError';
import { BATCH_PATH } from './writeRequest';

const REQUEST_TIMEOUT_MS = 15_000;

export interface TransportOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** The server has ended the session. */
  onUnauthorized?: (isAfterRestore: boolean) => void;
  onReachabilityChange?: (isReachable: boolean) => void;
  onServerTime?: (epochMs: number) => void;
}

export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;

/** Returns a function that resolves to a response of the API and rejects with an ApiError. */
export function createTransport(options: TransportOptions): SendRequest {
  const http = create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: (status) => status < 300 || status === 304,
  });

  function reportError(error: ApiError, response?: AxiosResponse<unknown>): never {
    options.onReachabilityChange?.(!error.isOffline);
    if (error.failure.code === 'unauthenticated')
      options.onUnauthorized?.(response !== undefined && readProblem(response)?.isAfterRestore === true);
    throw error;
  }

  return async function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const token = options.getToken();
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await http
      .request<Body>({ ...config, headers })
      .catch((error: AxiosError) => reportError(toApiError(error), error.response));
    if (!isApiResponse(config, response)) reportError(new ApiError({ code: 'unreachable' }));
    // The phone's HTTP cache returns a photo without any request, and with the Date of its first download.
    if (String(response.headers['cache-control']).includes('max-age')) return response;

    const serverTime = Date.parse(String(response.headers.date));
    if (!Number.isNaN(serverTime)) options.onServerTime?.(serverTime);
    options.onReachabilityChange?.(true);
    return response;
  };
}

/** A Wi-Fi portal answers any request with a success of its own. The API answers an upload with a record, and a batch with results. */
function isApiResponse(config: AxiosRequestConfig, { status, data }: AxiosResponse<unknown>): boolean {
  const isObject = typeof data === 'object' && data !== null;
  if (config.headers?.['Idempotency-Key']) return isObject && 'id' in data;
  if (config.url === BATCH_PATH) return isObject && 'results' in data;
  return isObject || status === 204 || status === 304;
}
