import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { MAILER } from '../external-services.module';
import { DeliveryRepository } from './delivery.repository';
import { buildEmailDigest } from './email-digest';

const MAX_CONCURRENT_SEND_COUNT = 5;

/** E-mails the notifications that are still unread after ten minutes. */
@Injectable()
@Dependencies(DeliveryRepository, MAILER)
export class EmailFallbackService {
  logger = new Logger(EmailFallbackService.name);
  isShuttingDown = false;

  constructor(deliveryRepository, mailer) {
    this.deliveryRepository = deliveryRepository;
    this.mailer = mailer;
  }

  @Cron(CronExpression.EVERY_10_SECONDS, { waitForCompletion: true })
  async sendDueDigests() {
    while (!this.isShuttingDown) {
      this.currentBatch = this.sendBatch();
      const digestCount = await this.currentBatch;
      if (digestCount === 0) {
        return;
      }
    }
  }

  /** A digest that is sent after the database pool closes would be sent again. */
  async beforeApplicationShutdown() {
    this.isShuttingDown = true;
    await Promise.allSettled([this.currentBatch]);
  }

  async sendBatch() {
    const digests = await this.deliveryRepository.claimDigests(MAX_CONCURRENT_SEND_COUNT);
    await Promise.all(digests.map((digest) => this.sendDigest(digest)));
    return digests.length;
  }

  async sendDigest({ email, notificationIds, enabledNotifications }) {
    try {
      if (enabledNotifications) {
        await this.mailer.sendMail({ to: email, ...buildEmailDigest(enabledNotifications) });
      }
    } catch ({ code, responseCode }) {
      // The message of an SMTP error can contain the address, so only its codes are logged.
      this.logger.warn(`Digest not sent: code=${code} responseCode=${responseCode}`);
      return;
    }
    await this.deliveryRepository.completeDigest(notificationIds);
  }
}
