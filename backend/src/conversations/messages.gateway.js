import { Dependencies, Logger } from '@nestjs/common';
import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { toErrorResponse } from '../common/errors/error-response';
import { DatabaseService } from '../database/database.service';
import { parseSocketPayload } from '../realtime/socket-payload';
import { MarkReadDto, SendMessageDto } from './dto/socket-event.dto';
import { MessagesService } from './messages.service';

/**
 * Nest applies no global guard, pipe, interceptor or filter to a gateway, so each handler
 * validates its payload, sets the database user and converts its errors.
 */
@WebSocketGateway()
@Dependencies(DatabaseService, MessagesService)
export class MessagesGateway {
  logger = new Logger(MessagesGateway.name);

  constructor(database, messagesService) {
    this.database = database;
    this.messagesService = messagesService;
  }

  /** Every send gets an ack. Without one, the app's outbox would retry forever. */
  @SubscribeMessage('message:send')
  async sendMessage(socket, payload) {
    const clientId = typeof payload?.clientId === 'string' ? payload.clientId : null;
    const result = await this.runHandler(socket, async () => {
      const sendMessageDto = await parseSocketPayload(SendMessageDto, payload);
      return { message: await this.messagesService.sendMessage(sendMessageDto) };
    });
    socket.emit('message:ack', { clientId, ...result });
  }

  @SubscribeMessage('read')
  async markRead(socket, payload) {
    await this.runHandler(socket, async () =>
      this.messagesService.markRead(await parseSocketPayload(MarkReadDto, payload)),
    );
  }

  /** Returns the result of `handler`, or `{ error }`. */
  async runHandler(socket, handler) {
    try {
      return await this.database.runAsUser(socket.data.user.id, handler);
    } catch (error) {
      const errorResponse = toErrorResponse(error);
      if (errorResponse.statusCode >= 500) {
        this.logger.error(error);
      }
      return { error: errorResponse };
    }
  }
}
