import { generateKeyPair, UnsecuredJWT } from 'jose';
import { APPLE_CLAIMS, GOOGLE_CLAIMS, NONCE, startIdentityProvider } from './identity-provider';

const INVALID_TOKEN = { statusCode: 401, code: 'IDENTITY_TOKEN_INVALID' };

let identityProvider;

beforeAll(async () => {
  identityProvider = await startIdentityProvider();
});
afterAll(() => identityProvider.close());

const verifyToken = (identityToken, { provider = 'apple', ...verifierOptions } = {}) =>
  identityProvider
    .createVerifier(verifierOptions)
    .verifyIdentity({ provider, identityToken, nonce: NONCE });

describe('PlatformIdentityVerifier', () => {
  it.each([
    ['apple', {}],
    ['apple', { email_verified: 'true' }],
    ['google', GOOGLE_CLAIMS],
    ['google', { ...GOOGLE_CLAIMS, iss: 'accounts.google.com' }],
  ])('accepts a token from %s with %j', async (provider, claims) => {
    const identity = await verifyToken(await identityProvider.signToken(claims), { provider });

    expect(identity).toEqual({
      authId: 'subject-1',
      email: 'dana@example.com',
      isEmailVerified: true,
    });
  });

  it.each([false, 'false', undefined])('reads email_verified=%j as unverified', async (value) => {
    const identity = await verifyToken(await identityProvider.signToken({ email_verified: value }));

    expect(identity.isEmailVerified).toBe(false);
  });

  it.each([
    ['iss', GOOGLE_CLAIMS.iss],
    ['aud', GOOGLE_CLAIMS.aud],
    ['exp', APPLE_CLAIMS.exp - 3_700],
    ['exp', undefined],
    ['sub', undefined],
    ['nonce', NONCE],
    ['nonce', undefined],
  ])('refuses the claim %s=%j', async (claimName, value) => {
    const token = await identityProvider.signToken({ [claimName]: value });

    await expect(verifyToken(token)).rejects.toMatchObject({
      ...INVALID_TOKEN,
      message: expect.stringContaining(`"${claimName}" claim`),
    });
  });

  it('refuses a signature from another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const token = await identityProvider.signToken({}, { key: privateKey });

    await expect(verifyToken(token)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it.each([
    { header: { kid: 'unknown-key' } },
    { header: { alg: 'PS256' } },
    { header: { alg: 'HS256' }, key: new Uint8Array(32) },
  ])('refuses the header $header', async (signingOptions) => {
    const token = await identityProvider.signToken({}, signingOptions);

    await expect(verifyToken(token)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it.each([
    ['an unsigned token', new UnsecuredJWT(APPLE_CLAIMS).encode()],
    ['a malformed token', 'not.a.token'],
  ])('refuses %s', async (description, token) => {
    await expect(verifyToken(token)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('refuses every token of a provider without client ids', async () => {
    const token = await identityProvider.signToken();

    const verification = verifyToken(token, { clientIds: { APPLE_CLIENT_IDS: [] } });

    await expect(verification).rejects.toMatchObject({
      statusCode: 422,
      code: 'IDENTITY_PROVIDER_UNAVAILABLE',
    });
  });

  it('reports an unavailable key set as 503', async () => {
    const verification = verifyToken(await identityProvider.signToken(), { isAvailable: false });

    await expect(verification).rejects.toMatchObject({
      statusCode: 503,
      code: 'IDENTITY_PROVIDER_UNAVAILABLE',
    });
  });
});
