export class ConsoleMailer {
  /** Prints one line, so that Expo's QR code stays on screen. */
  async sendMail({ to, subject, text }) {
    console.log(`Mail to ${to}: ${subject} | ${text.replace(/\s+/g, ' ')}`);
  }
}
