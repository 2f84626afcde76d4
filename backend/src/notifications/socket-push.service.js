import { Dependencies, Injectable } from '@nestjs/common';
import { DeliveryRepository } from './delivery.repository';
import { NotificationsRepository } from './notifications.repository';

/** The production PushService. There is no push vendor: it delivers over the app's own socket. */
@Injectable()
@Dependencies(DeliveryRepository, NotificationsRepository)
export class SocketPushService {
  constructor(deliveryRepository, notificationsRepository) {
    this.deliveryRepository = deliveryRepository;
    this.notificationsRepository = notificationsRepository;
  }

  /** Records the current user's device. A socket is addressed by user, so `send` needs no token. */
  register(token) {
    return this.notificationsRepository.savePushToken(token);
  }

  send(userId, payload) {
    return this.deliveryRepository.publishPushEvent(userId, payload);
  }
}
