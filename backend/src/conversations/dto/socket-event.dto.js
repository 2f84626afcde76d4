import { Role } from '../../common/enums';
import { ErrorDto } from '../../common/errors/error.dto';
import { EnumField, IntegerField, ObjectField, StringField, UuidField } from '../../common/fields';
import { MAX_MESSAGE_LENGTH } from '../../common/limits';
import { MessageDto } from './message.dto';

/** `message:send`, to the server. */
export class SendMessageDto {
  @UuidField()
  conversationId;

  @StringField({ minLength: 1, maxLength: 128, description: 'Unique among the sender’s messages.' })
  clientId;

  @StringField({ minLength: 1, maxLength: MAX_MESSAGE_LENGTH })
  body;
}

/** `message:ack`, to the socket that sent the message. It has either `message` or `error`. */
class MessageAckDto {
  @StringField({ isNullable: true, description: 'Null when the payload had no string clientId.' })
  clientId;

  @ObjectField(MessageDto, { isOptional: true })
  message;

  @ObjectField(ErrorDto, { isOptional: true, description: 'A 5xx error can be retried.' })
  error;
}

/** `read`, to the server. */
export class MarkReadDto {
  @UuidField()
  conversationId;

  @UuidField()
  messageId;
}

/** `read`, to both parties. */
class ReadReceiptDto extends MarkReadDto {
  @IntegerField()
  sequence;

  @EnumField(Role)
  readerRole;
}

/** `conversation:changed`, to each party whose view of the conversation changed. */
class ConversationChangedDto {
  @UuidField()
  conversationId;

  @UuidField()
  propertyId;
}

/** No route refers to these classes, so a controller adds them to the OpenAPI document. */
export const SOCKET_EVENT_DTOS = [
  SendMessageDto,
  MessageAckDto,
  MarkReadDto,
  ReadReceiptDto,
  ConversationChangedDto,
];
