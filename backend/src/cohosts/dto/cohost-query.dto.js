import { County, FeeModel, Service } from '../../common/enums';
import { EnumField, QueryBooleanField, QueryEnumListField, StringField } from '../../common/fields';
import { PageQueryDto } from '../../common/pagination';

export class CohostQueryDto extends PageQueryDto {
  @StringField({ isOptional: true, maxLength: 60 })
  townId;

  @EnumField(County, { isOptional: true, description: 'Matches a co-host with a town there.' })
  county;

  @QueryEnumListField(Service, { description: 'Matches a co-host who offers all of these.' })
  services = [];

  @EnumField(FeeModel, { isOptional: true })
  feeModel;

  @QueryBooleanField({ description: 'Matches unexpired insurance that staff have verified.' })
  insured;

  @QueryBooleanField()
  verified;

  @QueryBooleanField()
  hasCapacity;

  @StringField({
    isOptional: true,
    maxLength: 60,
    description: 'Part of a business name. Case, accents, spaces and punctuation are ignored.',
  })
  query;
}
