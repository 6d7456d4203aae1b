import type { paths } from '@/types/api.generated';

export type Method = 'get' | 'post';

/** The paths of openapi.yaml that have method M. */
export type PathWith<M extends Method> = { [P in keyof paths]: paths[P][M] extends object ? P : never }[keyof paths];

type ParametersOf<Operation> = Operation extends { parameters: infer All } ? Omit<All, 'header' | 'cookie'> : never;

type BodyOf<Operation> = Operation extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : { body?: never };

/** The `path` and `query` parameters and the JSON `body` of an operation. `timeoutMs` replaces the default timeout. */
export type RequestOf<P extends keyof paths, M extends Method> = ParametersOf<paths[P][M]> &
  BodyOf<paths[P][M]> & { timeoutMs?: number };

/** The request can be left out if the operation requires no part of it. */
export type RequestArguments<P extends keyof paths, M extends Method> =
  object extends RequestOf<P, M> ? [request?: RequestOf<P, M>] : [request: RequestOf<P, M>];

/** The successful response of an operation, by media type. */
export type ContentOf<P extends keyof paths, M extends Method> = paths[P][M] extends {
  responses: { 200: { content: infer Content } } | { 201: { content: infer Content } };
}
  ? Content
  : undefined;

export type ResponseOf<P extends keyof paths, M extends Method> =
  ContentOf<P, M> extends { 'application/json': infer Body } ? Body : void;
