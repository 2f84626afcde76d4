import { Injectable } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { RateLimitedException } from '../common/errors/api-exceptions';

/** Counts HTTP requests by user or, for a visitor, by IP address. Socket events are unlimited. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  getTracker(request) {
    return request.user?.id ?? super.getTracker(request);
  }

  throwThrottlingException(context, { limit, timeToBlockExpire }) {
    throw new RateLimitedException({
      message: `Exceeded limit=${limit} requests per minute; retryAfterSeconds=${timeToBlockExpire}`,
      reason: `The limit is ${limit.toLocaleString('en-US')} requests a minute. Please wait a moment and try again.`,
    });
  }
}
