import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It records messages, or refuses them while `isRefusing`. */
export async function startSmtpServer(port = 0) {
  const smtpServer = { messages: [], isRefusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (address, session, callback) =>
      callback(
        smtpServer.isRefusing
          ? Object.assign(new Error('Unavailable'), { responseCode: 451 })
          : null,
      ),
    onData: async (stream, session, callback) => {
      const { to, subject, text } = await simpleParser(stream);
      smtpServer.messages.push({ to: to.text, subject, text });
      callback();
    },
  });
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  smtpServer.port = listener.address().port;
  smtpServer.url = `smtp://127.0.0.1:${smtpServer.port}`;
  smtpServer.close = () => new Promise((resolve) => server.close(resolve));
  return smtpServer;
}
