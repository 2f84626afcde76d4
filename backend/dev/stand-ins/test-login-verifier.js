import { randomBytes } from 'node:crypto';
import { ApiException } from '../../src/common/errors/api-exceptions';
import { ErrorCode } from '../../src/common/errors/error-code';
import { buildDemoEmail, NEW_ACCOUNT_LOGIN, TEST_LOGIN_NAMES } from '../test-logins';

/** Accepts a test login's key as the identity token. The verified e-mail links the account. */
export class TestLoginVerifier {
  async verifyIdentity({ identityToken }) {
    const name =
      identityToken === NEW_ACCOUNT_LOGIN
        ? `new ${randomBytes(4).toString('hex')}`
        : TEST_LOGIN_NAMES.get(identityToken);
    if (!name) {
      throw new ApiException({
        statusCode: 401,
        code: ErrorCode.IDENTITY_TOKEN_INVALID,
        message: `identityToken must be one of ${[...TEST_LOGIN_NAMES.keys(), NEW_ACCOUNT_LOGIN]}`,
        reason: 'That test login doesn’t exist.',
      });
    }
    const email = buildDemoEmail(name);
    return { authId: email, email, isEmailVerified: true };
  }
}
