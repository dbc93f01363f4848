import {z} from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type {Access} from '../modules/auth/access.js';
import {problemSchema} from './problem.js';
import type {Route} from './route.js';

const SECURITY_BY_ACCESS: Record<
  Access,
  ZodOpenApiOperationObject['security']
> = {
  public: [],
  optional: [{}, {bearerToken: []}],
  account: [{bearerToken: []}],
  user: [{bearerToken: []}],
  organizer: [{bearerToken: []}],
};

const fileBodySchema = z.object({file: z.string().meta({format: 'binary'})});

function createRequestBody(
  route: Route,
): ZodOpenApiRequestBodyObject | undefined {
  if (route.acceptsFile) {
    return {
      required: true,
      content: {'multipart/form-data': {schema: fileBodySchema}},
    };
  }
  return (
    route.body && {
      required: true,
      content: {'application/json': {schema: route.body}},
    }
  );
}

function listProblems(route: Route): NonNullable<Route['problems']> {
  const problems: Record<number, string> = {
    503: 'A service that the request needs is unavailable.',
  };
  if (route.access !== 'public') {
    problems[401] = 'The bearer token is missing, revoked or expired.';
  }
  if (route.access !== 'public' && route.method !== 'get') {
    problems[429] = 'A rate limit is exceeded.';
  }
  if (route.access === 'user' && route.method !== 'get') {
    problems[403] = 'The account is suspended.';
  }
  if (route.access === 'organizer') {
    problems[403] =
      'The caller is not the approved organizer of this resource.';
  }
  if (route.params ?? route.query ?? route.body ?? route.acceptsFile) {
    problems[422] = 'A field is invalid.';
  }
  return {...problems, ...route.problems};
}

function createResponses(route: Route): ZodOpenApiResponsesObject {
  const {response, status = 200, contentType = 'application/json'} = route;
  const success = response
    ? {
        [status]: {
          description: 'Success.',
          content: {[contentType]: {schema: response}},
        },
      }
    : {204: {description: 'Success.'}};
  const problems = Object.entries(listProblems(route)).map(
    ([problemStatus, problem]) => {
      const {description, schema} =
        typeof problem === 'string'
          ? {description: problem, schema: problemSchema}
          : problem;
      return [
        problemStatus,
        {description, content: {'application/problem+json': {schema}}},
      ] as const;
    },
  );
  return {...success, ...Object.fromEntries(problems)};
}

function createOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    requestParams: {
      ...(route.params && {path: route.params}),
      ...(route.query && {query: route.query}),
    },
    requestBody: createRequestBody(route),
    responses: createResponses(route),
  };
}

/** `eventSchemas` adds the Socket.IO payloads as components, so the app generates their types too. */
export function createOpenApiDocument(
  routes: Route[],
  eventSchemas: Record<string, z.ZodType>,
): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method]: createOperation(route)};
  }
  return createDocument({
    openapi: '3.1.0',
    info: {title: 'Loftline API', version: '1.0.0'},
    paths,
    components: {
      schemas: eventSchemas,
      securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
    },
  });
}
