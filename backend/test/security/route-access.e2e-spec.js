import { createOpenApiDocument } from '../../src/common/http/openapi-document';
import { randomUUID } from 'node:crypto';
import { createApprovedCohost } from '../factories';
import { createApiClient } from '../support/api-client';
import { testContext } from '../support/test-server';
import { fillPathParameters, OPERATIONS } from './api-operations';

const PUBLIC_ROUTES = [
  'GET /cohosts',
  'GET /cohosts/{id}',
  'GET /cohosts/{id}/reviews',
  'GET /health',
  'GET /photos/{id}',
  'GET /towns',
  'GET /towns/{id}',
  'POST /addresses/resolve',
  'POST /auth/code',
  'POST /auth/platform',
  'POST /auth/verify',
];

const listRoutes = (operations) => operations.map((operation) => operation.route).sort();

const sendEmptyRequest = (account, { method, path }) =>
  createApiClient(account)[method](fillPathParameters(path, () => randomUUID()));

describe('openapi.json', () => {
  it('lists every route of the server', () => {
    const serverRoutes = Object.entries(
      createOpenApiDocument(testContext.server.app).paths,
    ).flatMap(([path, pathItem]) =>
      Object.keys(pathItem).map((method) => `${method.toUpperCase()} ${path}`),
    );

    expect(listRoutes(OPERATIONS)).toEqual(serverRoutes.sort());
  });

  it('marks exactly the expected routes as public', () => {
    expect(listRoutes(OPERATIONS.filter(({ isPublic }) => isPublic))).toEqual(PUBLIC_ROUTES);
  });

  it('has unique operation ids', () => {
    const operationIds = OPERATIONS.map((operation) => operation.operationId);

    expect(operationIds).toEqual([...new Set(operationIds)]);
  });

  it('documents the success response of every operation', () => {
    const undocumentedOperations = OPERATIONS.filter(
      ({ responses }) => !(responses[200]?.content ?? responses[201]?.content ?? responses[204]),
    );

    expect(listRoutes(undocumentedOperations)).toEqual([]);
  });
});

describe('a request without a token', () => {
  it.each(OPERATIONS.filter(({ isPublic }) => !isPublic))(
    'is refused by $route',
    async (operation) => {
      const response = await sendEmptyRequest(null, operation);

      expect(response.body).toMatchObject({ statusCode: 401, code: 'SESSION_REQUIRED' });
    },
  );
});

describe('a user who is not staff', () => {
  it.each(OPERATIONS.filter(({ path }) => path.startsWith('/staff')))(
    'is refused by $route',
    async (operation) => {
      const response = await sendEmptyRequest(await createApprovedCohost(), operation);

      expect(response.body).toMatchObject({
        statusCode: 403,
        message: 'The route requires isStaff=true',
      });
    },
  );
});
