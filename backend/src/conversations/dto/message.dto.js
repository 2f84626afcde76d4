import { defineEnum } from '../../common/define-enum';
import { Role } from '../../common/enums';
import {
  DateTimeField,
  EnumField,
  IntegerField,
  ObjectField,
  QueryIntegerField,
  StringField,
  UuidField,
} from '../../common/fields';
import { PageQueryDto, PageType } from '../../common/pagination';
import { PitchDto } from '../../pitches/dto/pitch.dto';

const MessageKind = defineEnum('MessageKind', ['text', 'pitch', 'quote_request']);

class MessageQuoteRequestDto {
  @UuidField()
  id;

  @StringField()
  note;
}

export class MessagePreviewDto {
  @UuidField()
  id;

  @IntegerField({ description: 'Starts at 1 in each conversation and has no gaps.' })
  sequence;

  @EnumField(Role)
  senderRole;

  @EnumField(MessageKind)
  kind;

  @StringField({ description: 'Empty for a pitch, a quote request, or a deleted sender.' })
  body;

  @DateTimeField()
  sentAt;
}

export class MessageDto extends MessagePreviewDto {
  @UuidField()
  conversationId;

  @StringField({ isNullable: true, description: 'Null unless the viewer is the sender.' })
  clientId;

  @ObjectField(PitchDto, { isNullable: true })
  pitch;

  @ObjectField(MessageQuoteRequestDto, { isNullable: true })
  quoteRequest;
}

export class MessageQueryDto extends PageQueryDto {
  @QueryIntegerField({ minimum: 1, description: 'Starts the first page at this sequence.' })
  maxSequence;
}

export class MessagePageDto extends PageType(MessageDto) {}
