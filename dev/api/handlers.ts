import type { paths } from '@/lib/api/schema.generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type RequestBodyOf<Operation> = Operation extends { requestBody?: infer Body }
  ? JsonOf<NonNullable<Body>>
  : undefined;

type SuccessBodyOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface ReceivedRequest<Body = unknown> {
  /** The handler's key, such as `POST /talks/{id}/end`. */
  route: string;
  url: URL;
  headers: Headers;
  body: Body;
}

type Result<Operation> = SuccessBodyOf<Operation> | Response;

type Route = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends { responses: unknown }
      ? { key: `${Uppercase<Verb>} ${Path}`; operation: paths[Path][Verb] }
      : never;
  }[Method];
}[keyof paths];

/** Handlers by method and path, typed from the OpenAPI file. */
export type Handlers = {
  [Entry in Route as Entry['key']]?: (
    request: ReceivedRequest<RequestBodyOf<Entry['operation']>>,
  ) => Result<Entry['operation']> | Promise<Result<Entry['operation']>>;
};
