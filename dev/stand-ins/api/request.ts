import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

const UUID = /[0-9a-f]{8}-[0-9a-f-]{27}/;

export interface ApiRequest {
  /** The method and the path as in openapi.yaml, such as `POST /cases/{id}/transition`. */
  route: string;
  /** The value of `{id}`, or the empty string. */
  pathId: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  /** The JSON body, or the text parts of a form. */
  body: Record<string, unknown>;
  file?: Uint8Array;
}

export async function readRequest(message: IncomingMessage): Promise<ApiRequest> {
  const { pathname, searchParams } = new URL(message.url ?? '/', 'http://127.0.0.1');
  const contentType = message.headers['content-type'] ?? '';
  const sentContent = await buffer(message);
  const content = contentType === 'application/gzip' ? gunzipSync(sentContent) : sentContent;
  return {
    ...parseRoute(`${message.method} ${pathname}`),
    query: searchParams,
    headers: message.headers,
    ...(contentType.startsWith('multipart/form-data')
      ? await parsePhotoForm(content, contentType)
      : { body: JSON.parse(content.toString() || '{}') as ApiRequest['body'] }),
  };
}

export function getToken({ headers }: ApiRequest): string {
  return headers.authorization?.replace('Bearer ', '') ?? '';
}

/** line is a method and a path. */
export function parseRoute(line: string): Pick<ApiRequest, 'route' | 'pathId'> {
  return { route: line.replace(UUID, '{id}'), pathId: UUID.exec(line)?.[0] ?? '' };
}

async function parsePhotoForm(content: Buffer, contentType: string): Promise<Pick<ApiRequest, 'body' | 'file'>> {
  const form = await new Response(new Uint8Array(content), { headers: { 'Content-Type': contentType } }).formData();
  const { file, lat, lng, signedFigures, ...textParts } = Object.fromEntries(
    form as unknown as Iterable<[string, string | Blob]>,
  );
  return {
    body: {
      ...textParts,
      ...(lat !== undefined && { lat: Number(lat), lng: Number(lng) }),
      ...(typeof signedFigures === 'string' && { signedFigures: JSON.parse(signedFigures) }),
    },
    file: typeof file === 'object' ? new Uint8Array(await file.arrayBuffer()) : undefined,
  };
}
