import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import {
  ApiException,
  RateLimitedException,
  SignInRefusedException,
} from '../common/errors/api-exceptions';
import { ErrorCode } from '../common/errors/error-code';
import { MAILER } from '../external-services.module';
import { SIGN_IN_CODE_LENGTH } from './dto/sign-in.dto';
import { SignInCodesRepository } from './sign-in-codes.repository';

dayjs.extend(relativeTime);

const CODE_LIFETIME_MINUTES = 10;
const ATTEMPT_COUNT_PER_CODE = 5;

const AddressLimit = {
  CODE_REQUESTS: { kind: 'code_request', maxCount: 10, windowHours: 1, unit: 'codes an hour' },
  FAILED_ATTEMPTS: {
    kind: 'failed_attempt',
    maxCount: 20,
    windowHours: 24,
    unit: 'wrong codes a day',
  },
};

const generateCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

/** Proves control of an e-mail address. It never reads accounts, so it cannot disclose one. */
@Injectable()
@Dependencies(SignInCodesRepository, MAILER, ConfigService)
export class SignInCodesService {
  constructor(codesRepository, mailer, configService) {
    this.codesRepository = codesRepository;
    this.mailer = mailer;
    this.signingSecret = configService.get('SIGNING_SECRET');
  }

  /** A failed delivery leaves the previous code valid and does not count toward the limit. */
  async sendCode(email) {
    const requestEvent = await this.codesRepository.runWithAddressLock(email, async () => {
      await this.assertBelowLimit(email, AddressLimit.FAILED_ATTEMPTS);
      await this.assertBelowLimit(email, AddressLimit.CODE_REQUESTS);
      return this.codesRepository.insertEvent(email, AddressLimit.CODE_REQUESTS);
    });

    const code = generateCode();
    try {
      await this.mailCode(email, code);
    } catch (error) {
      await this.codesRepository.deleteEvent(requestEvent.id);
      throw new ApiException({
        statusCode: 503,
        code: ErrorCode.MAIL_UNAVAILABLE,
        message: `The mail server did not accept the message: code=${error.code}`,
        reason: 'We couldn’t send the e-mail. Check the address and try again.',
      });
    }
    await this.codesRepository.replaceCode({
      email,
      codeHash: this.hashCode(email, code),
      attemptCount: ATTEMPT_COUNT_PER_CODE,
      lifetimeMinutes: CODE_LIFETIME_MINUTES,
    });
  }

  async consumeCode(email, code) {
    // The refusal is thrown outside the transaction, which must commit the failed attempt.
    const isCorrect = await this.codesRepository.runWithAddressLock(email, () =>
      this.recordAttempt(email, code),
    );
    if (!isCorrect) {
      throw new SignInRefusedException({
        code: ErrorCode.SIGN_IN_CODE_INCORRECT,
        message: 'code does not match the latest code sent to email',
        reason: 'That code isn’t right. Check the latest e-mail and try again.',
      });
    }
  }

  async recordAttempt(email, code) {
    await this.assertBelowLimit(email, AddressLimit.FAILED_ATTEMPTS);
    const storedCode = await this.codesRepository.consumeAttempt(email);
    if (!storedCode) {
      throw new SignInRefusedException({
        code: ErrorCode.SIGN_IN_CODE_EXPIRED,
        message: 'email has no active code',
        reason: 'That code has expired. Ask for a new one.',
      });
    }

    const isCorrect = timingSafeEqual(storedCode.codeHash, this.hashCode(email, code));
    if (isCorrect) {
      await this.codesRepository.deleteCode(email);
    } else {
      await this.codesRepository.insertEvent(email, AddressLimit.FAILED_ATTEMPTS);
    }
    return isCorrect;
  }

  async assertBelowLimit(email, { kind, maxCount, windowHours, unit }) {
    const { eventCount, firstExpiresAt } = await this.codesRepository.countEvents(email, kind);
    if (eventCount >= maxCount) {
      throw new RateLimitedException({
        message: `email reached maxCount=${maxCount} for kind=${kind} in windowHours=${windowHours}`,
        reason: `The limit is ${maxCount} ${unit}. Try again ${dayjs(firstExpiresAt).fromNow()}.`,
      });
    }
  }

  mailCode(email, code) {
    return this.mailer.sendMail({
      to: email,
      subject: `${code} is your Pinekey sign-in code`,
      text: [
        `Your Pinekey sign-in code is ${code}`,
        `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
        'If you didn’t ask for a code, you can ignore this e-mail.',
      ].join('\n\n'),
    });
  }

  hashCode(email, code) {
    return createHmac('sha256', this.signingSecret).update(`sign-in:${email}:${code}`).digest();
  }
}
