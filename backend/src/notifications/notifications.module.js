import { Global, Module } from '@nestjs/common';
import { DeliveryRepository } from './delivery.repository';
import { EmailFallbackService } from './email-fallback.service';
import { NotificationsController } from './notifications.controller';
import { NotificationsRepository } from './notifications.repository';
import { NotificationsService } from './notifications.service';
import { PushDispatchService } from './push-dispatch.service';

// Global, because the PushService that an entry point hands in depends on the repositories.
@Global()
@Module({
  controllers: [NotificationsController],
  providers: [
    NotificationsService,
    NotificationsRepository,
    DeliveryRepository,
    PushDispatchService,
    EmailFallbackService,
  ],
  exports: [NotificationsRepository, DeliveryRepository],
})
export class NotificationsModule {}
