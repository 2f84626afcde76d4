import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { SignInController } from '../auth/sign-in.controller';
import { PhotosController } from '../photos/photos.controller';
import { FixedWindowStorage } from './fixed-window-storage';

const MIN_SIGN_IN_LIMIT = 5;

// A caller has one counter in each bucket. `getLimit` receives RATE_LIMIT_PER_MINUTE.
const DEFAULT_BUCKET = { name: 'default', getLimit: (baseLimit) => baseLimit };
const SIGN_IN_BUCKET = {
  name: 'sign-in',
  getLimit: (baseLimit) => Math.max(Math.ceil(baseLimit / 20), MIN_SIGN_IN_LIMIT),
};
// One screen loads dozens of photos, and an image request carries no bearer token.
const PHOTOS_BUCKET = { name: 'photos', getLimit: (baseLimit) => baseLimit * 10 };

const BUCKET_BY_CONTROLLER = new Map([
  [SignInController, SIGN_IN_BUCKET],
  [PhotosController, PHOTOS_BUCKET],
]);

const getBucket = (context) => BUCKET_BY_CONTROLLER.get(context.getClass()) ?? DEFAULT_BUCKET;

function createThrottlerOptions(configService) {
  const baseLimit = configService.get('RATE_LIMIT_PER_MINUTE');
  return {
    storage: new FixedWindowStorage(),
    generateKey: (context, tracker) => `${getBucket(context).name}:${tracker}`,
    throttlers: [{ ttl: minutes(1), limit: (context) => getBucket(context).getLimit(baseLimit) }],
  };
}

@Module({
  imports: [
    ThrottlerModule.forRootAsync({ inject: [ConfigService], useFactory: createThrottlerOptions }),
  ],
})
export class RateLimitsModule {}
