import { Role } from '../../common/enums';
import { DateTimeField, EnumField, StringField, UuidField } from '../../common/fields';
import { PageType } from '../../common/pagination';

export class CreateBlockDto {
  @UuidField({ isOptional: true, description: 'An owner blocks this co-host.' })
  cohostId;

  @UuidField({ isOptional: true, description: 'A co-host blocks the owner of this property.' })
  propertyId;
}

export class BlockDto {
  @UuidField()
  id;

  @EnumField(Role)
  blockerRole;

  @UuidField({ isNullable: true, description: 'Null for a block that a co-host made.' })
  cohostId;

  @UuidField({ isNullable: true, description: 'Null for a block that an owner made.' })
  propertyId;

  @StringField({ description: 'The business name, or the owner as the card names them.' })
  name;

  @StringField({ isNullable: true, description: 'Null for a block that an owner made.' })
  propertyLabel;

  @DateTimeField()
  createdAt;
}

export class BlockPageDto extends PageType(BlockDto) {}
