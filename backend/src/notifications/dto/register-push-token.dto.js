import { StringField } from '../../common/fields';

export class RegisterPushTokenDto {
  @StringField({ minLength: 1, maxLength: 512 })
  token;
}
