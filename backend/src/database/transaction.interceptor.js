import { Dependencies, Injectable } from '@nestjs/common';
import { from, lastValueFrom } from 'rxjs';
import { RuleViolationException } from '../common/errors/api-exceptions';
import { ErrorCode } from '../common/errors/error-code';
import { DatabaseService } from './database.service';
import { IdempotencyRepository } from './idempotency.repository';

const MAX_KEY_LENGTH = 128;
const READ_METHODS = ['GET', 'HEAD'];

const createInvalidKeyException = (message) =>
  new RuleViolationException({
    code: ErrorCode.IDEMPOTENCY_KEY_INVALID,
    message,
    reason: 'We couldn’t process that request. Please try again.',
  });

/**
 * Runs each request as its user. A signed-in write runs in one transaction, together with its
 * Idempotency-Key, so a replay returns the first result and a refusal changes nothing.
 */
@Injectable()
@Dependencies(DatabaseService, IdempotencyRepository)
export class TransactionInterceptor {
  constructor(database, idempotencyRepository) {
    this.database = database;
    this.idempotencyRepository = idempotencyRepository;
  }

  intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    if (context.getType() !== 'http' || !request.user) {
      return next.handle();
    }
    const runHandler = () => lastValueFrom(next.handle());
    const runWrite = () => this.database.runInTransaction(() => this.runOnce(request, runHandler));
    const isRead = READ_METHODS.includes(request.method);
    return from(this.database.runAsUser(request.user.id, isRead ? runHandler : runWrite));
  }

  async runOnce(request, runHandler) {
    const key = request.get('Idempotency-Key');
    if (!key) {
      return runHandler();
    }
    if (key.length > MAX_KEY_LENGTH) {
      throw createInvalidKeyException(`Idempotency-Key exceeds ${MAX_KEY_LENGTH} characters`);
    }

    const requestLine = `${request.method} ${request.originalUrl}`;
    if (await this.idempotencyRepository.insertKey(key, requestLine)) {
      const response = await runHandler();
      await this.idempotencyRepository.saveResponse(key, response);
      return response;
    }

    const firstRequest = await this.idempotencyRepository.findKey(key);
    if (firstRequest.requestLine !== requestLine) {
      throw createInvalidKeyException(
        `Idempotency-Key=${key} was first used for ${firstRequest.requestLine}`,
      );
    }
    return firstRequest.response;
  }
}
