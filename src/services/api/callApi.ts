import { sendRequest } from '../../network/httpClient';

import type { paths } from './schema.generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathsWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends undefined ? never : Path;
}[keyof paths];

type Json<Content> = { content: { 'application/json': Content } };

type Inputs<Endpoint> = (Endpoint extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (Endpoint extends { requestBody: Json<infer Body> } ? { body: Body } : { body?: never });

type Result<Endpoint> = Endpoint extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
}
  ? Body
  : void;

interface CallOptions {
  /** Polling, which must not keep the session alive. */
  isBackground?: boolean;
  /** For sends and charges, whose unknown outcome is reconciled instead. */
  isRetryDisabled?: boolean;
}

/** Calls one route of the OpenAPI document, which types its parameters, body and result. */
export function callApi<M extends Method, Path extends PathsWith<M>>(
  method: M,
  pathTemplate: Path,
  inputs: Inputs<paths[Path][M]>,
  options: CallOptions = {},
): Promise<Result<paths[Path][M]>> {
  const { path, query, body } = inputs as {
    path?: Record<string, string>;
    query?: object;
    body?: object;
  };
  return sendRequest({
    method,
    url: pathTemplate.replace(/{(\w+)}/g, (_, name: string) =>
      encodeURIComponent(path?.[name] ?? ''),
    ),
    params: query,
    data: body,
    headers: options.isBackground ? { 'X-Background-Request': 'true' } : {},
    'axios-retry': options.isRetryDisabled ? { retries: 0 } : {},
  });
}
