import { createUser } from '../factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin } from '../support/database';
import { testContext } from '../support/test-server';
import {
  EMAIL,
  receiveCode,
  requestCode,
  sendIncorrectCodes,
  signInByEmail,
  verifyCode,
} from './sign-in-requests';

const ageCodes = (interval) =>
  queryAsAdmin('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [interval]);

describe('POST /auth/code', () => {
  it('answers the same whether or not the account exists', async () => {
    const user = await createUser();

    const responses = [await requestCode(user.email), await requestCode('new@example.com')];

    expect(responses).toMatchObject([
      { status: 204, text: '' },
      { status: 204, text: '' },
    ]);
  });

  it.each(['Dana@Example.COM', ' dana@example.com\n', '\u202adana@example.com\u00a0\u202c'])(
    'sends the code for %j to the normalized address',
    async (email) => {
      await requestCode(email);

      expect(testContext.smtpServer.messages).toMatchObject([{ to: EMAIL }]);
    },
  );

  it.each([
    '',
    'dana@example',
    'dana@example.com, eve@example.com',
    'dana@example.com\r\nBcc: eve@example.com',
    '"eve@example.org dana"@example.com',
  ])('refuses email=%j', async (email) => {
    const response = await requestCode(email);

    expect(response.body).toMatchObject({ statusCode: 422, fieldErrors: [{ field: 'email' }] });
  });
});

describe('POST /auth/verify', () => {
  it('creates an account without a name or roles on the first sign-in', async () => {
    const response = await signInByEmail();

    expect(response.body.user).toMatchObject({ email: EMAIL, displayName: null, roles: [] });
  });

  it('returns a token for the existing account', async () => {
    const user = await createUser({ email: EMAIL });

    const { body: session } = await signInByEmail(' Dana@Example.com ');

    const response = await createApiClient(session).get('/me');
    expect(response.body.id).toBe(user.id);
  });

  it.each([' ', '-'])('accepts a code with the separator %j', async (separator) => {
    const code = await receiveCode();

    const response = await verifyCode(`${code.slice(0, 3)}${separator}${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('refuses an incorrect code', async () => {
    const [response] = await sendIncorrectCodes(await receiveCode(), 1);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'SIGN_IN_CODE_INCORRECT' });
  });

  it('refuses a code that was sent to another address', async () => {
    const response = await verifyCode(await receiveCode('eve@example.com'), EMAIL);

    expect(response.status).toBe(401);
  });

  it('accepts a code after nine minutes', async () => {
    const code = await receiveCode();
    await ageCodes('9 minutes');

    const response = await verifyCode(code);

    expect(response.status).toBe(200);
  });

  it('refuses a code after ten minutes', async () => {
    const code = await receiveCode();
    await ageCodes('10 minutes');

    const response = await verifyCode(code);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'SIGN_IN_CODE_EXPIRED' });
  });

  it('refuses a reused code', async () => {
    const code = await receiveCode();
    await verifyCode(code).expect(200);

    const response = await verifyCode(code);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'SIGN_IN_CODE_EXPIRED' });
  });

  it('accepts a code once among concurrent requests', async () => {
    const code = await receiveCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('ignores an expired bearer token', async () => {
    const body = { email: EMAIL, code: await receiveCode() };

    const response = await createApiClient({ token: 'expired' }).post('/auth/verify').send(body);

    expect(response.status).toBe(200);
  });

  it('stores no response for the Idempotency-Key of a signed-in caller', async () => {
    const body = { email: EMAIL, code: await receiveCode() };
    const client = createApiClient(await createUser());

    await client.post('/auth/verify').set('Idempotency-Key', 'key-1').send(body).expect(200);

    expect(await queryAsAdmin('SELECT response FROM idempotency_keys')).toEqual([]);
  });
});
