import { DateTimeField, EnumField } from '../../common/fields';
import { LeadStage } from './lead.dto';

export class UpdateLeadDto {
  @EnumField(LeadStage, { isOptional: true })
  stage;

  @DateTimeField({
    isOptional: true,
    isNullable: true,
    description: 'Null clears the reminder. A past time, as from a queued write, is due at once.',
  })
  remindAt;
}
