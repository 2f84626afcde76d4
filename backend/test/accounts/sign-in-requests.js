import { createApiClient } from '../support/api-client';
import { testContext } from '../support/test-server';

export const EMAIL = 'dana@example.com';

export const requestCode = (email = EMAIL) => createApiClient().post('/auth/code').send({ email });

export const verifyCode = (code, email = EMAIL) =>
  createApiClient().post('/auth/verify').send({ email, code });

/** Requests a code and reads it from the delivered e-mail. */
export async function receiveCode(email = EMAIL) {
  await requestCode(email).expect(204);
  return testContext.smtpServer.messages.at(-1).text.match(/\d{6}/)[0];
}

export const signInByEmail = async (email = EMAIL) => verifyCode(await receiveCode(email), email);

/** Sends `attemptCount` concurrent attempts that all differ from `code`. */
export function sendIncorrectCodes(code, attemptCount) {
  const incorrectCodes = Array.from({ length: attemptCount }, (value, index) =>
    String((Number(code) + index + 1) % 1_000_000).padStart(6, '0'),
  );
  return Promise.all(incorrectCodes.map((incorrectCode) => verifyCode(incorrectCode)));
}
