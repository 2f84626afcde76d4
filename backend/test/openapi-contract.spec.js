import { assertMatchesOpenApi } from './support/openapi-contract';

const checkHealthResponse = (status, body) => () =>
  assertMatchesOpenApi({
    request: { method: 'GET', url: 'http://127.0.0.1/health' },
    status,
    body,
  });

describe('assertMatchesOpenApi', () => {
  it('accepts a documented response', () => {
    expect(checkHealthResponse(200, { status: 'ok' })).not.toThrow();
  });

  it.each([
    ['an undocumented field', 200, { status: 'ok', ownerId: '1' }],
    ['a missing field', 200, {}],
    ['null in a field that is not nullable', 200, { status: null }],
    ['an error without the error shape', 503, { status: 'error' }],
    ['an undocumented status', 201, { status: 'ok' }],
  ])('refuses %s', (description, status, body) => {
    expect(checkHealthResponse(status, body)).toThrow('openapi.json');
  });
});
