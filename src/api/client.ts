import type { AxiosRequestConfig } from 'axios';

import type { PhotoSize } from '@/types/api';

import { ApiError } from './ApiError';
import type { ContentOf, Method, PathWith, RequestArguments, RequestOf, ResponseOf } from './operations';
import { createTransport, type TransportOptions } from './transport';
import { buildWriteConfig, type WriteRequest } from './writeRequest';

/** The case or record that a write created or changed. A receipt has no version. */
export interface WrittenRecord {
  id: string;
  version?: number;
}

interface ImageSource {
  uri: string;
  headers: Record<string, string>;
}

interface RequestParts {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
}

/** Paths, parameters, bodies and responses have the types that openapi.yaml gives them. */
export interface ApiClient {
  get: <P extends PathWith<'get'>>(path: P, ...request: RequestArguments<P, 'get'>) => Promise<ResponseOf<P, 'get'>>;
  post: <P extends PathWith<'post'>>(
    path: P,
    ...request: RequestArguments<P, 'post'>
  ) => Promise<ResponseOf<P, 'post'>>;
  /** Resolves to undefined if the resource still has request.etag. */
  getIfChanged: <P extends PathWith<'get'>>(
    path: P,
    request: RequestOf<P, 'get'> & { etag?: string },
  ) => Promise<{ body: ResponseOf<P, 'get'>; etag: string } | undefined>;
  downloadFile: <P extends PathWith<'get'>>(
    path: P,
    request: RequestOf<P, 'get'> & { mimeType: keyof ContentOf<P, 'get'> },
  ) => Promise<Uint8Array>;
  sendWrite: (request: WriteRequest) => Promise<WrittenRecord>;
  getPhotoSource: (photoId: string, size: PhotoSize) => ImageSource;
}

export function createApiClient(options: TransportOptions): ApiClient {
  const sendRequest = createTransport(options);

  async function requestJson<Body>(method: Method, path: string, request?: RequestParts): Promise<Body> {
    return (await sendRequest<Body>(buildConfig(method, path, request))).data;
  }

  return {
    get: (path, ...[request]) => requestJson('get', path, request),
    post: (path, ...[request]) => requestJson('post', path, request),

    async getIfChanged(path, request) {
      const { status, data, headers } = await sendRequest<ResponseOf<typeof path, 'get'>>({
        ...buildConfig('get', path, request),
        headers: { 'If-None-Match': request.etag },
      });
      return status === 304 ? undefined : { body: data, etag: String(headers.etag) };
    },

    async downloadFile(path, request) {
      const { data, headers } = await sendRequest<ArrayBuffer>({
        ...buildConfig('get', path, request),
        responseType: 'arraybuffer',
      });
      // Any other type is a Wi-Fi portal's page.
      if (headers['content-type'] !== request.mimeType) throw new ApiError({ code: 'unreachable' });
      return new Uint8Array(data);
    },

    sendWrite: async (request) => (await sendRequest<WrittenRecord>(buildWriteConfig(request))).data,

    getPhotoSource: (photoId, size) => ({
      uri: `${options.baseUrl}/photos/${photoId}?size=${size}`,
      headers: { Authorization: `Bearer ${options.getToken()}` },
    }),
  };
}

function buildConfig(
  method: Method,
  template: string,
  { path, query, body, timeoutMs }: RequestParts = {},
): AxiosRequestConfig {
  const url = template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(path?.[name] ?? ''));
  // The API takes a list as one parameter with commas.
  const params = Object.entries(query ?? {}).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.join(',') : value,
  ]);
  return { method, url, params: Object.fromEntries(params), data: body, timeout: timeoutMs };
}
