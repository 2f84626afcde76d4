import { AxiosError } from 'axios';
import openApiDocument from '../../../openapi/openapi.json';
import { buildFixture } from './fixtures';

const OPERATION_BY_ROUTE = new Map(
  Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);

const getSchemaName = (message) =>
  message?.content?.['application/json']?.schema.$ref?.split('/').at(-1);

function findRoute(requestLine) {
  const isMatch = (route) => new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`).test(requestLine);
  return OPERATION_BY_ROUTE.has(requestLine)
    ? requestLine
    : [...OPERATION_BY_ROUTE.keys()].find(isMatch);
}

/** Returns the body fields and query parameters that the server would refuse or miss. */
function findInvalidFields(operation, { body = {}, params }) {
  const bodySchema = openApiDocument.components.schemas[getSchemaName(operation.requestBody)];
  const isUnknownParameter = (name) =>
    params[name] != null && !operation.parameters.some((parameter) => parameter.name === name);
  return [
    ...Object.keys(params).filter(isUnknownParameter),
    ...(bodySchema ? Object.keys(body).filter((field) => !(field in bodySchema.properties)) : []),
    ...(bodySchema?.required ?? []).filter((field) => !(field in body)),
  ];
}

/**
 * An axios adapter that answers the routes of openapi.json, written as `GET /towns/{id}`.
 * A route without a handler answers with its empty fixture.
 */
export class FakeApi {
  isReachable = true;
  requests = [];
  contractViolations = [];
  handlerByRoute = new Map();

  /** `response` is the body, or a function from `{ path, params, body, headers }` to the body. */
  respond(route, response) {
    if (!OPERATION_BY_ROUTE.has(route)) {
      throw new Error(`openapi.json has no route=${route}`);
    }
    this.handlerByRoute.set(route, typeof response === 'function' ? response : () => response);
  }

  /** Answers with an ErrorDto, by default a 422. */
  refuse(route, error) {
    const data = buildFixture('ErrorDto', {
      statusCode: 422,
      code: 'INVALID_INPUT',
      reason: 'That didn’t work.',
      ...error,
    });
    this.respond(route, ({ config }) => {
      throw new AxiosError(data.message, undefined, config, undefined, {
        status: data.statusCode,
        data,
      });
    });
  }

  fail(route) {
    this.refuse(route, {
      statusCode: 500,
      code: 'INTERNAL_ERROR',
      reason: 'Something went wrong.',
    });
  }

  /** Leaves the route's requests unanswered. Returns a function that answers them with a body. */
  deferResponse(route) {
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    this.respond(route, response);
    return sendResponse;
  }

  /** Receives the route's requests, but loses each response. */
  dropResponse(route) {
    this.respond(route, ({ config }) => {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    });
  }

  listBodies(route) {
    return this.listRequests(route).map((request) => request.body);
  }

  listRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  adapter = async (config) => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = this.recordRequest(config);
    const { responses } = OPERATION_BY_ROUTE.get(request.route);
    const schemaName = getSchemaName(responses[200] ?? responses[201]);
    const handler =
      this.handlerByRoute.get(request.route) ?? (() => schemaName && buildFixture(schemaName));
    return { status: 200, headers: {}, config, data: await handler(request) };
  };

  recordRequest(config) {
    const { method, url: path, params = {}, data, headers } = config;
    const requestLine = `${method.toUpperCase()} ${path}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { route: findRoute(requestLine), path, params, body, headers, config };
    this.requests.push(request);

    const problems = request.route
      ? findInvalidFields(OPERATION_BY_ROUTE.get(request.route), request)
      : ['route'];
    this.contractViolations.push(...problems.map((problem) => `${requestLine}: ${problem}`));
    return request;
  }
}
