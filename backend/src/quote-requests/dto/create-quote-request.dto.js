import { StringField, UuidField } from '../../common/fields';
import { MAX_MESSAGE_LENGTH } from '../../common/limits';

export class CreateQuoteRequestDto {
  @UuidField()
  cohostId;

  @UuidField({ description: 'A seeking property of the caller.' })
  propertyId;

  @StringField({ isOptional: true, maxLength: MAX_MESSAGE_LENGTH })
  note = '';
}
