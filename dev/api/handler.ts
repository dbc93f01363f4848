import {http, HttpResponse, type HttpHandler, type JsonBodyType} from 'msw';
import type {FieldError, Problem} from '../../src/services/api/generated';

export const FAKE_API_URL = 'http://127.0.0.1:4999';

/** The shape of a generated `<Operation>Data` type. */
interface OperationData {
  url: string;
  path?: unknown;
  body?: unknown;
}

interface OperationRequest<Data extends OperationData> {
  path: Data['path'];
  body: Data['body'];
  query: URLSearchParams;
  request: Request;
}

type RequestResolver<Data extends OperationData, Output> = (
  request: OperationRequest<Data>,
) => Output | Response;

/** Returns an MSW handler whose URL, request and response are checked against an operation's generated types. */
export function handleOperation<Data extends OperationData, Output = void>(
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  url: Data['url'],
  resolveRequest: RequestResolver<Data, Output>,
): HttpHandler {
  return http[method](
    FAKE_API_URL + url.replace(/\{(\w+)\}/g, ':$1'),
    async ({request, params}) => {
      const isJson = request.headers.get('Content-Type') === 'application/json';
      const body: unknown = isJson ? await request.json() : undefined;
      const output = resolveRequest({
        path: params,
        body,
        query: new URL(request.url).searchParams,
        request,
      });
      if (output instanceof Response) {
        return output;
      }
      return output === undefined
        ? new HttpResponse(null, {status: 204})
        : HttpResponse.json(output as JsonBodyType);
    },
  );
}

export function createProblemResponse(
  status: number,
  code: string,
  field?: string,
): Response {
  const fieldErrors: FieldError[] | undefined = field
    ? [{field, code, detail: code}]
    : undefined;
  const problem: Problem = {
    title: code,
    status,
    code,
    detail: code,
    fieldErrors,
  };
  return HttpResponse.json(problem, {status});
}

/** Returns the page of `records` that the request's `cursor` and `limit` select. */
export function createPage<Item>(
  records: Item[],
  query: URLSearchParams,
): {items: Item[]; nextCursor: string | null} {
  const startIndex = Number(query.get('cursor'));
  const endIndex = startIndex + Number(query.get('limit') ?? 50);
  return {
    items: records.slice(startIndex, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  };
}
