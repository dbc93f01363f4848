import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {AppContext} from '../context.js';
import type {Access, CallerByAccess} from '../modules/auth/access.js';

interface RouteInput<RouteAccess extends Access, Params, Query, Body> {
  caller: CallerByAccess[RouteAccess];
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<
  RouteAccess extends Access,
  Params,
  Query,
  Body,
  Output,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as /races/:id. */
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Declares a multipart body with one part named `file`; the handler calls `readUploadedFile`. */
  acceptsFile?: boolean;
  /** Without a response schema the route answers 204. */
  response?: z.ZodType<Output>;
  /** Defaults to 200. */
  status?: number;
  /** Defaults to application/json. */
  contentType?: string;
  /** True when the handler negotiates Content-Encoding itself. */
  isPrecompressed?: boolean;
  /** Problems that the handler throws, by status. Access and validation problems are implied. */
  problems?: Record<number, string | {description: string; schema: z.ZodType}>;
  /** Returns the response body. A Buffer is sent unchanged. */
  handler(
    input: RouteInput<RouteAccess, Params, Query, Body>,
    context: AppContext,
  ): Promise<NoInfer<Output> | Buffer> | NoInfer<Output>;
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

/** One definition gives a route its access check, validation, handler types and OpenAPI operation. */
export function defineRoute<
  RouteAccess extends Access,
  Params,
  Query,
  Body,
  Output = void,
>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, Output>,
): Route {
  return definition;
}
