import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { PUSH_SERVICE } from '../external-services.module';
import { DeliveryRepository } from './delivery.repository';

const BATCH_SIZE = 200;

/**
 * Pushes each notification at most once. One that fails stays unread, so it still reaches the
 * user through GET /notifications or the e-mail fallback.
 */
@Injectable()
@Dependencies(DeliveryRepository, PUSH_SERVICE)
export class PushDispatchService {
  logger = new Logger(PushDispatchService.name);

  constructor(deliveryRepository, pushService) {
    this.deliveryRepository = deliveryRepository;
    this.pushService = pushService;
  }

  @Cron(CronExpression.EVERY_SECOND, { waitForCompletion: true })
  async dispatchPushes() {
    let notifications;
    do {
      await this.deliveryRepository.enqueueDueReminders(BATCH_SIZE);
      notifications = await this.deliveryRepository.claimPushes(BATCH_SIZE);
      for (const { userId, ...payload } of notifications) {
        await this.pushService.send(userId, payload).catch((error) => this.logger.error(error));
      }
    } while (notifications.length === BATCH_SIZE);
  }
}
