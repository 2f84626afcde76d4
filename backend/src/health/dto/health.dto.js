import { StringField } from '../../common/fields';

export class HealthDto {
  @StringField()
  status;
}
