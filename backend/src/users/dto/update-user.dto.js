import { NotificationKind, Role } from '../../common/enums';
import { EnumField, PhoneNumberField, StringField } from '../../common/fields';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export class UpdateUserDto {
  @StringField({ isOptional: true, minLength: 1, maxLength: MAX_DISPLAY_NAME_LENGTH })
  displayName;

  @PhoneNumberField({ isOptional: true })
  phone;

  @EnumField(Role, { isOptional: true, isArray: true, minItems: 1 })
  roles;

  @EnumField(NotificationKind, { isOptional: true, isArray: true })
  disabledNotificationKinds;
}
