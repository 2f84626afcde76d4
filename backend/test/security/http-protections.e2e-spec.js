import supertest from 'supertest';
import { createUser } from '../factories';
import { createApiClient } from '../support/api-client';
import { startSecondaryServer } from '../support/secondary-server';
import { testContext } from '../support/test-server';

const WEB_ORIGIN = 'https://app.pinekey.example';

const sendPreflight = (server, origin) =>
  supertest(server.url).options('/me').set({
    Origin: origin,
    'Access-Control-Request-Method': 'PATCH',
    'Access-Control-Request-Headers': 'authorization,idempotency-key',
  });

describe('a JSON body', () => {
  it('is refused above 100 KB with the limit in the reason', async () => {
    const client = createApiClient(await createUser());

    const response = await client.patch('/me').send({ displayName: 'x'.repeat(101 * 1024) });

    expect(response.body).toMatchObject({
      statusCode: 413,
      reason: expect.stringContaining('100 KB'),
    });
  });

  it('is refused in the standard error shape when malformed', async () => {
    const response = await createApiClient().post('/auth/code').type('json').send('{"email":');

    expect(response.body).toMatchObject({ statusCode: 422, code: 'INVALID_INPUT' });
  });
});

describe('security headers', () => {
  it.each(['/health', '/me'])('are set on the response of %s', async (path) => {
    const { headers } = await createApiClient().get(path);

    expect(headers).not.toHaveProperty('x-powered-by');
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('CORS', () => {
  it('allows a listed origin with the headers that the app sends', async () => {
    const server = await startSecondaryServer({ environment: { CORS_ORIGINS: `${WEB_ORIGIN}/` } });

    const { headers } = await sendPreflight(server, WEB_ORIGIN);

    expect(headers).toMatchObject({
      'access-control-allow-origin': WEB_ORIGIN,
      'access-control-allow-headers': 'authorization,idempotency-key',
    });
  });

  it('does not allow an unlisted origin', async () => {
    const server = await startSecondaryServer({ environment: { CORS_ORIGINS: WEB_ORIGIN } });

    const { headers } = await sendPreflight(server, `${WEB_ORIGIN}.other.example`);

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('allows no origin by default', async () => {
    const { headers } = await sendPreflight(testContext.server, WEB_ORIGIN);

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('Swagger UI', () => {
  it('loads every script from its own origin, as the content security policy requires', async () => {
    const page = await createApiClient().get('/docs').expect(200);
    const scriptTags = page.text.match(/<script[^>]*>/g);

    for (const scriptTag of scriptTags) {
      const [, path] = scriptTag.match(/src=["']\.(\/[^"']+)/);
      expect(await createApiClient().get(path)).toMatchObject({
        status: 200,
        type: expect.stringContaining('javascript'),
      });
    }
  });

  it('is not told to load its scripts over HTTPS from an HTTP server', async () => {
    const { headers } = await createApiClient().get('/docs');

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });
});
