import { Dependencies, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createTransport } from 'nodemailer';

@Injectable()
@Dependencies(ConfigService)
export class SmtpMailer {
  constructor(configService) {
    this.transport = createTransport(configService.get('SMTP_URL'), {
      from: configService.get('MAIL_FROM'),
    });
  }

  async sendMail({ to, subject, text }) {
    await this.transport.sendMail({ to, subject, text });
  }
}
