import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { ChannelListener } from '../realtime/channel-listener';
import { RealtimeGateway } from '../realtime/realtime.gateway';
import { MessagesService } from './messages.service';

/**
 * Emits the events that database triggers publish to the sockets of this process. A client that
 * may have missed one loses its connection, and catches up when it reconnects.
 */
@Injectable()
@Dependencies(ConfigService, MessagesService, RealtimeGateway)
export class ConversationEventsService {
  logger = new Logger(ConversationEventsService.name);
  lastDeliveryByUserId = new Map();

  constructor(configService, messagesService, realtimeGateway) {
    this.messagesService = messagesService;
    this.realtimeGateway = realtimeGateway;
    this.listener = new ChannelListener({
      connectionString: configService.get('DATABASE_URL'),
      channel: 'conversation_events',
      onNotification: (json) => this.enqueueEvent(JSON.parse(json)),
      onReconnect: () => realtimeGateway.resetLocalConnections(),
    });
  }

  onApplicationBootstrap() {
    return this.listener.connect();
  }

  onModuleDestroy() {
    return this.listener.close();
  }

  /** Each user's events are delivered one at a time, so they arrive in commit order. */
  async enqueueEvent(event) {
    const { userId } = event;
    if (!this.realtimeGateway.hasLocalSocket(userId)) {
      return;
    }
    const previousDelivery = this.lastDeliveryByUserId.get(userId) ?? Promise.resolve();
    const delivery = previousDelivery.then(() => this.deliverEvent(event));
    this.lastDeliveryByUserId.set(userId, delivery);
    await delivery;
    if (this.lastDeliveryByUserId.get(userId) === delivery) {
      this.lastDeliveryByUserId.delete(userId);
    }
  }

  async deliverEvent({ eventName, userId, payload }) {
    try {
      const data =
        eventName === 'message:new'
          ? await this.messagesService.getMessageForRecipient(payload.messageId, userId)
          : payload;
      this.realtimeGateway.emitToLocalSockets(userId, eventName, data);
    } catch (error) {
      this.logger.warn(`Cannot deliver eventName=${eventName}: ${error.message}`);
      this.realtimeGateway.resetLocalUserConnections(userId);
    }
  }
}
