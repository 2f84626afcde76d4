import { EnumField, QueryBooleanField } from '../../common/fields';
import { PageQueryDto } from '../../common/pagination';
import { LeadStage } from './lead.dto';

export class LeadQueryDto extends PageQueryDto {
  @EnumField(LeadStage, { isOptional: true })
  stage;

  @QueryBooleanField()
  canPitch = false;
}
