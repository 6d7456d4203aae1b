import type { AxiosRequestConfig } from 'axios';

import type { UploadPart } from '@/device/types';
import type { CaseStamp, PhotoSize, WriteBatchResult, WrittenRecord } from '@/types/api';

import { ApiError } from './ApiError';
import type { ContentOf, Method, PathWith, RequestArguments, RequestOf, ResponseOf } from './operations';
import { createTransport, type TransportOptions } from './transport';
import { buildBatchConfig, buildUploadConfig, type WriteRequest } from './writeRequest';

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
  /** With stamp, the result also has what was written to that case after it. */
  sendWrites: (requests: WriteRequest[], stamp?: CaseStamp) => Promise<WriteBatchResult>;
  sendUpload: (request: WriteRequest, file: UploadPart) => Promise<WrittenRecord>;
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

    sendWrites: async (requests, stamp) =>
      (await sendRequest<WriteBatchResult>(buildBatchConfig(requests, stamp))).data,
    sendUpload: async (request, file) => (await sendRequest<WrittenRecord>(buildUploadConfig(request, file))).data,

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
