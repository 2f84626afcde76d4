import supertest from 'supertest';
import { testContext } from '../support/test-server';

/** Skips createApiClient's OpenAPI validation, which is too slow for thousands of requests. */
export const sendUnvalidatedGet = (viewer, path) =>
  supertest(testContext.server.url)
    .get(path)
    .set(viewer ? { Authorization: `Bearer ${viewer.token}` } : {})
    .expect(({ status }) => expect({ path, status }).not.toEqual({ path, status: 500 }));
