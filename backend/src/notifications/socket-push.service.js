import { Dependencies, Injectable } from '@nestjs/common';
import { RealtimeGateway } from '../realtime/realtime.gateway';

/** The production PushService. There is no push vendor: it delivers over the app's own socket. */
@Injectable()
@Dependencies(RealtimeGateway)
export class SocketPushService {
  constructor(realtimeGateway) {
    this.realtimeGateway = realtimeGateway;
  }

  async send(userId, payload) {
    this.realtimeGateway.emitToUser(userId, 'notification:new', payload);
  }
}
