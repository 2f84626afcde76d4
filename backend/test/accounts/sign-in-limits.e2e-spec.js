import { SignInCodesRepository } from '../../src/auth/sign-in-codes.repository';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin } from '../support/database';
import { startSecondaryServer } from '../support/secondary-server';
import { testContext } from '../support/test-server';
import {
  EMAIL,
  receiveCode,
  requestCode,
  sendIncorrectCodes,
  verifyCode,
} from './sign-in-requests';

const countByErrorCode = (responses, code) =>
  responses.filter((response) => response.body.code === code).length;

const requestCodes = (requestCount) =>
  Promise.all(Array.from({ length: requestCount }, () => requestCode()));

const ageEvents = (interval) =>
  queryAsAdmin('UPDATE sign_in_events SET expires_at = expires_at - $1::interval', [interval]);

describe('attempts on one code', () => {
  it('accepts the code after four incorrect attempts', async () => {
    const code = await receiveCode();
    await sendIncorrectCodes(code, 4);

    const response = await verifyCode(code);

    expect(response.status).toBe(200);
  });

  it('expires the code after five incorrect attempts', async () => {
    const code = await receiveCode();
    await sendIncorrectCodes(code, 5);

    const response = await verifyCode(code);

    expect(response.body.code).toBe('SIGN_IN_CODE_EXPIRED');
  });

  it('evaluates only five of many concurrent attempts', async () => {
    const responses = await sendIncorrectCodes(await receiveCode(), 30);

    expect(countByErrorCode(responses, 'SIGN_IN_CODE_INCORRECT')).toBe(5);
    expect(countByErrorCode(responses, 'SIGN_IN_CODE_EXPIRED')).toBe(25);
  });
});

describe('limits per address', () => {
  it('sends only ten of many concurrently requested codes', async () => {
    const responses = await requestCodes(14);

    expect(testContext.smtpServer.messages).toHaveLength(10);
    expect(countByErrorCode(responses, 'RATE_LIMITED')).toBe(4);
  });

  it('sends a code again after an hour', async () => {
    await requestCodes(10);
    await ageEvents('1 hour');

    const response = await requestCode();

    expect(response.status).toBe(204);
  });

  it('does not limit another address', async () => {
    await requestCodes(10);

    const response = await requestCode('marcus@example.com');

    expect(response.status).toBe(204);
  });

  it('counts incorrect attempts across new codes', async () => {
    let code;
    for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
      code = await receiveCode();
      await sendIncorrectCodes(code, 4);
    }

    const response = await verifyCode(code);

    expect(response.body).toMatchObject({
      statusCode: 429,
      reason: 'The limit is 20 wrong codes a day. Try again in a day.',
    });
  });
});

describe('stored codes', () => {
  it('cannot be verified without SIGNING_SECRET', async () => {
    const body = { email: EMAIL, code: await receiveCode() };
    const server = await startSecondaryServer({ environment: { SIGNING_SECRET: 'x'.repeat(32) } });

    const response = await createApiClient(null, server).post('/auth/verify').send(body);

    expect(response.body.code).toBe('SIGN_IN_CODE_INCORRECT');
  });

  it('are deleted with their events once expired', async () => {
    await requestCode('expired@example.com');
    await queryAsAdmin("UPDATE sign_in_codes SET expires_at = now() - interval '1 second'");
    await ageEvents('1 hour');
    await requestCode();

    await testContext.server.app.get(SignInCodesRepository).deleteExpiredRows();

    const rows = await queryAsAdmin(
      'SELECT email FROM sign_in_codes UNION ALL SELECT email FROM sign_in_events',
    );
    expect(rows).toEqual([{ email: EMAIL }, { email: EMAIL }]);
  });
});

describe('an SMTP failure', () => {
  it('answers 503', async () => {
    testContext.smtpServer.isRefusing = true;

    const response = await requestCode();

    expect(response.body).toMatchObject({ statusCode: 503, code: 'MAIL_UNAVAILABLE' });
  });

  it('answers 503 when the mail server sends no greeting', async () => {
    // An HTTP server accepts the connection and then waits for the client.
    const { host } = new URL(testContext.server.url);
    const environment = { SMTP_URL: `smtp://${host}?greetingTimeout=100` };
    const client = createApiClient(null, await startSecondaryServer({ environment }));

    const response = await client.post('/auth/code').send({ email: EMAIL });

    expect(response.body).toMatchObject({
      statusCode: 503,
      message: expect.stringContaining('ETIMEDOUT'),
    });
  });

  it('leaves the previous code valid', async () => {
    const code = await receiveCode();
    testContext.smtpServer.isRefusing = true;
    await requestCode().expect(503);

    const response = await verifyCode(code);

    expect(response.status).toBe(200);
  });

  it('does not count toward the limit', async () => {
    testContext.smtpServer.isRefusing = true;
    await requestCodes(10);
    testContext.smtpServer.isRefusing = false;

    const response = await requestCode();

    expect(response.status).toBe(204);
  });
});
