import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';
import { PUSH_SERVICE } from '../external-services.module';
import { DeliveryRepository } from './delivery.repository';

const BATCH_SIZE = 200;

/**
 * Pushes each notification once. One that the PushService rejects stays unread, so it still
 * reaches the user through GET /notifications or the e-mail fallback.
 */
@Injectable()
@Dependencies(PrivilegedDatabaseService, DeliveryRepository, PUSH_SERVICE)
export class PushDispatchService {
  logger = new Logger(PushDispatchService.name);

  constructor(privilegedDatabase, deliveryRepository, pushService) {
    this.privilegedDatabase = privilegedDatabase;
    this.deliveryRepository = deliveryRepository;
    this.pushService = pushService;
  }

  @Cron(CronExpression.EVERY_SECOND, { waitForCompletion: true })
  async dispatchPushes() {
    let pushCount;
    do {
      await this.deliveryRepository.enqueueDueReminders(BATCH_SIZE);
      // The claim and its socket events commit together, so a crash loses and repeats nothing.
      pushCount = await this.privilegedDatabase.runInTransaction(() => this.sendBatch());
    } while (pushCount === BATCH_SIZE);
  }

  async sendBatch() {
    const notifications = await this.deliveryRepository.claimPushes(BATCH_SIZE);
    for (const { userId, ...payload } of notifications) {
      await this.pushService.send(userId, payload).catch((error) => this.logger.error(error));
    }
    return notifications.length;
  }
}
