import { County, Service } from '../../common/enums';
import { EnumField, QueryEnumListField, StringField } from '../../common/fields';
import { PageQueryDto } from '../../common/pagination';

export class PropertyCardQueryDto extends PageQueryDto {
  @StringField({ isOptional: true, maxLength: 60 })
  townId;

  @EnumField(County, { isOptional: true })
  county;

  @QueryEnumListField(Service, { description: 'Matches a card that needs any of these.' })
  services = [];
}
