import { EnumField } from '../../common/fields';
import { PitchAction } from '../pitch-transitions';

export class SetPitchStatusDto {
  @EnumField(PitchAction)
  status;
}
