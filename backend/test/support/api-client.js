import supertest from 'supertest';
import { assertMatchesOpenApi } from './openapi-contract';
import { TEST_PUBLIC_URL, testContext } from './test-server';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

function assertValidResponse(response) {
  if (response.status === 500) {
    throw new Error(`The server answered 500. Log:\n${testContext.logLines.slice(-2).join('')}`);
  }
  if (response.type === 'application/json') {
    assertMatchesOpenApi(response);
  }
}

/**
 * A supertest client for an account from a factory or, without one, a visitor.
 * It checks every JSON response against the OpenAPI document, and accepts photo URLs as paths.
 */
export function createApiClient(account, server = testContext.server) {
  const sendRequest = (method, pathOrUrl) =>
    supertest(server.url)
      [method](pathOrUrl.replace(TEST_PUBLIC_URL, ''))
      .set(account ? { Authorization: `Bearer ${account.token}` } : {})
      .expect(assertValidResponse);
  return Object.fromEntries(METHODS.map((method) => [method, (path) => sendRequest(method, path)]));
}

export async function getBody(account, path, server) {
  const response = await createApiClient(account, server).get(path).expect(200);
  return response.body;
}
