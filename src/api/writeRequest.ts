import type { AxiosRequestConfig } from 'axios';

import type { UploadPart } from '@/device/types';
import type { paths } from '@/types/api.generated';

/** A photo of 400 kB needs far longer than other requests on a 2G signal. */
const UPLOAD_TIMEOUT_MS = 120_000;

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
  route: string;
  /** The value of the route's `{id}`. */
  pathId: string;
  body: object;
  idempotencyKey: string;
  file?: UploadPart;
}

export function buildWriteConfig({ route, pathId, body, idempotencyKey, file }: WriteRequest): AxiosRequestConfig {
  const [method, url] = route.replace('{id}', pathId).split(' ');
  const headers = { 'Idempotency-Key': idempotencyKey };
  if (!file) return { method, url, headers, data: body };
  return {
    method,
    url,
    data: buildUploadForm(body, file),
    // Without this, axios in React Native labels the form as URL-encoded. The platform adds the boundary.
    headers: { ...headers, 'Content-Type': 'multipart/form-data' },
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
