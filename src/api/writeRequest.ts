import type { AxiosRequestConfig } from 'axios';
import { gzipSync, strToU8 } from 'fflate';

import type { UploadPart } from '@/device/types';
import type { CaseStamp } from '@/types/api';
import type { paths } from '@/types/api.generated';

/** A photo of 400 kB needs far longer than other requests on a 2G signal. */
const UPLOAD_TIMEOUT_MS = 120_000;
/** So does a larger batch than this, such as the receipt of a large herd. */
const MIN_UPLOAD_BYTE_COUNT = 16_000;

type WriteMethod = 'post' | 'patch';

/** The routes of openapi.yaml that take Body, such as `POST /cases`. A file is no part of a body. */
export type WriteRoute<Body> = {
  [Path in keyof paths]: {
    [Method in WriteMethod]: paths[Path][Method] extends { requestBody: { content: infer Content } }
      ? Body extends Omit<Content[keyof Content], 'file'>
        ? `${Uppercase<Method>} ${Path}`
        : never
      : never;
  }[WriteMethod];
}[keyof paths];

export interface WriteRequest {
  /** The method and the path, such as `POST /cases`. */
  route: string;
  idempotencyKey: string;
  body: object;
}

/** The most writes that the server takes in one request. */
export const MAX_BATCH_SIZE = 100;

export const BATCH_PATH = '/writes';

/** The type names the compression, because React Native on Android removes Content-Encoding from a binary body. */
export function buildBatchConfig(writes: WriteRequest[], stamp?: CaseStamp): AxiosRequestConfig {
  // axios sends the whole buffer of a typed array, which slice() cuts to the array's length.
  const data = gzipSync(strToU8(JSON.stringify({ writes, case: stamp }))).slice().buffer;
  const timeout = data.byteLength > MIN_UPLOAD_BYTE_COUNT ? UPLOAD_TIMEOUT_MS : undefined;
  return { method: 'POST', url: BATCH_PATH, headers: { 'Content-Type': 'application/gzip' }, data, timeout };
}

export function buildUploadConfig({ route, body, idempotencyKey }: WriteRequest, file: UploadPart): AxiosRequestConfig {
  const [method, url] = route.split(' ');
  return {
    method,
    url,
    data: buildUploadForm(body, file),
    // Without the type, axios in React Native labels the form as URL-encoded. The platform adds the boundary.
    headers: { 'Idempotency-Key': idempotencyKey, 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

function buildUploadForm(fields: object, file: UploadPart): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, typeof value === 'object' ? JSON.stringify(value) : String(value));
  }
  // React Native's FormData also accepts a file descriptor, which the DOM types do not know.
  form.append('file', file as Blob);
  return form;
}
