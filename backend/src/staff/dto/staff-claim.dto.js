import { ObjectField, StringField, UuidField } from '../../common/fields';
import { QueueItemDto, QueuePageType } from './queue.dto';
import { StaffAccountDto } from './staff-account.dto';

class PendingClaimDto extends QueueItemDto {
  @ObjectField(StaffAccountDto)
  claimant;

  @StringField()
  note;
}

class StaffClaimDto extends PendingClaimDto {
  @UuidField()
  propertyId;

  @StringField()
  title;

  @StringField()
  addressLine;

  @StringField({ isNullable: true })
  listingUrl;

  @ObjectField(PendingClaimDto, {
    isArray: true,
    description: 'The other pending claims on the property. Approving this claim rejects them.',
  })
  rivals;
}

export class ClaimQueuePageDto extends QueuePageType(StaffClaimDto) {}
