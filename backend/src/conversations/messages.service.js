import { Dependencies, Injectable } from '@nestjs/common';
import { RecordNotFoundException } from '../common/errors/api-exceptions';
import { buildPage } from '../common/pagination';
import { toMessage } from './message.mapper';
import { MessagesRepository } from './messages.repository';

@Injectable()
@Dependencies(MessagesRepository)
export class MessagesService {
  constructor(messagesRepository) {
    this.messagesRepository = messagesRepository;
  }

  async listMessages(conversationId, messageQueryDto) {
    const rows = await this.messagesRepository.listMessages(conversationId, messageQueryDto);
    if (!rows) {
      throw new RecordNotFoundException('conversationId');
    }
    return buildPage(rows, {
      limit: messageQueryDto.limit,
      getSortKey: (row) => [row.sequence],
      toItem: toMessage,
    });
  }

  async getMessageForRecipient(messageId, recipientId) {
    return toMessage(await this.messagesRepository.findMessageForRecipient(messageId, recipientId));
  }

  async sendMessage(sendMessageDto) {
    return toMessage(await this.messagesRepository.insertMessage(sendMessageDto));
  }

  markRead(markReadDto) {
    return this.messagesRepository.markRead(markReadDto);
  }
}
