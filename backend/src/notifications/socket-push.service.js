import { Dependencies, Injectable } from '@nestjs/common';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { NotificationsRepository } from './notifications.repository';

/** The production PushService. There is no push vendor: it delivers over the app's own socket. */
@Injectable()
@Dependencies(RealtimeGateway, NotificationsRepository)
export class SocketPushService {
  constructor(realtimeGateway, notificationsRepository) {
    this.realtimeGateway = realtimeGateway;
    this.notificationsRepository = notificationsRepository;
  }

  /** Records the current user's device. A socket is addressed by user, so `send` needs no token. */
  register(token) {
    return this.notificationsRepository.savePushToken(token);
  }

  async send(userId, payload) {
    this.realtimeGateway.emitToUser(userId, 'notification:new', payload);
  }
}
