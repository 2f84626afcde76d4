import { SocketPushService } from '../../src/notifications/socket-push.service';

/** Records each send, and still delivers it over the socket. */
export class RecordingPushService extends SocketPushService {
  sends = [];

  send(userId, payload) {
    this.sends.push({ userId, payload });
    return super.send(userId, payload);
  }
}
