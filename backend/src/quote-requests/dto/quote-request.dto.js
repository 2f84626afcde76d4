import { DateTimeField, StringField, UuidField } from '../../common/fields';

export class QuoteRequestDto {
  @UuidField()
  id;

  @UuidField()
  ownerId;

  @UuidField()
  cohostId;

  @UuidField()
  propertyId;

  @UuidField()
  conversationId;

  @StringField()
  note;

  @DateTimeField()
  createdAt;
}
