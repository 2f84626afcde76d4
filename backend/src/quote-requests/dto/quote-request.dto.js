import { DateTimeField, StringField, UuidField } from '../../common/fields';

export class QuoteRequestDto {
  @UuidField()
  id;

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
