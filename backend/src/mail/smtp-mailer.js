import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createTransport } from 'nodemailer';
import { from, lastValueFrom, timeout } from 'rxjs';

// The app abandons a request after 15 seconds; nodemailer's defaults run to 10 minutes.
const DELIVERY_TIMEOUT_MS = 12_000;
const STEP_TIMEOUTS_MS = {
  dnsTimeout: 5_000,
  connectionTimeout: 5_000,
  greetingTimeout: 5_000,
  socketTimeout: 10_000,
};

@Injectable()
@Dependencies(ConfigService)
export class SmtpMailer {
  constructor(configService) {
    this.transport = createTransport(
      { ...STEP_TIMEOUTS_MS, url: configService.get('SMTP_URL') },
      { from: configService.get('MAIL_FROM') },
    );
  }

  async sendMail({ to, subject, text }) {
    const delivery = from(this.transport.sendMail({ to, subject, text }));
    await lastValueFrom(delivery.pipe(timeout(DELIVERY_TIMEOUT_MS)));
  }
}
