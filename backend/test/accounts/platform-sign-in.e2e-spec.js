import { IDENTITY_VERIFIER } from '../../src/external-services.module';
import { createUser } from '../factories';
import { createApiClient } from '../support/api-client';
import { startTestServer } from '../support/test-server';
import { APPLE_CLAIMS, GOOGLE_CLAIMS, NONCE, startIdentityProvider } from './identity-provider';

let identityProvider;
let server;

beforeAll(async () => {
  identityProvider = await startIdentityProvider();
  server = await startTestServer({
    externalServices: [{ provide: IDENTITY_VERIFIER, useValue: identityProvider.createVerifier() }],
  });
});
afterAll(() => Promise.all([server.app.close(), identityProvider.close()]));

async function signIn({ claims, ...fields } = {}) {
  const identityToken = await identityProvider.signToken(claims);
  const response = await createApiClient(null, server)
    .post('/auth/platform')
    .send({ provider: 'apple', identityToken, nonce: NONCE, ...fields });
  return response.body;
}

describe('POST /auth/platform', () => {
  it('creates an account on the first sign-in', async () => {
    const session = await signIn();

    const response = await createApiClient(session).get('/me');

    expect(response.body).toMatchObject({
      authId: APPLE_CLAIMS.sub,
      email: APPLE_CLAIMS.email,
      displayName: null,
      roles: [],
    });
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const sessions = await Promise.all([signIn(), signIn(), signIn()]);

    expect(new Set(sessions.map((session) => session.user.id)).size).toBe(1);
  });

  it.each([undefined, null, '', 'Another Name'])(
    'keeps the first name after displayName=%j',
    async (displayName) => {
      await signIn({ displayName: 'Dana Whitfield' });

      const { user } = await signIn({ displayName });

      expect(user.displayName).toBe('Dana Whitfield');
    },
  );

  it('finds the account by subject when the token has no e-mail', async () => {
    const firstSession = await signIn();

    const { user } = await signIn({ claims: { email: undefined, email_verified: undefined } });

    expect(user.id).toBe(firstSession.user.id);
  });

  it('treats the same subject from another provider as another identity', async () => {
    const appleSession = await signIn();

    const claims = { ...GOOGLE_CLAIMS, email: 'marcus@example.com' };
    const { user } = await signIn({ provider: 'google', claims });

    expect(user.id).not.toBe(appleSession.user.id);
  });

  it('links to an existing account through a verified e-mail', async () => {
    const account = await createUser({ email: 'dana@example.com' });

    const { user } = await signIn({ claims: { email: 'Dana@Example.com' } });

    expect(user.id).toBe(account.id);
  });

  it.each([{ email_verified: false }, { email: undefined }])(
    'refuses a new identity with %p',
    async (claims) => {
      await createUser({ email: APPLE_CLAIMS.email });

      const error = await signIn({ claims });

      expect(error).toMatchObject({ statusCode: 401, code: 'IDENTITY_EMAIL_UNVERIFIED' });
    },
  );

  it('refuses the nonce hash from the token in place of the raw nonce', async () => {
    const error = await signIn({ nonce: APPLE_CLAIMS.nonce });

    expect(error).toMatchObject({ statusCode: 401, code: 'IDENTITY_TOKEN_INVALID' });
  });
});
