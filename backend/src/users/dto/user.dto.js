import { NotificationKind, ProfileStatus, Role } from '../../common/enums';
import {
  BooleanField,
  DateTimeField,
  EnumField,
  StringField,
  UuidField,
} from '../../common/fields';

export class UserDto {
  @UuidField()
  id;

  @StringField({ isNullable: true, description: 'The subject of the first platform sign-in.' })
  authId;

  @StringField()
  email;

  @StringField({ isNullable: true, description: 'Null until the user enters a name.' })
  displayName;

  @StringField({ isNullable: true, description: 'In E.164 format.' })
  phone;

  @EnumField(Role, { isArray: true, description: 'Empty until the user chooses.' })
  roles;

  @BooleanField()
  isStaff;

  @UuidField({ isNullable: true })
  cohostId;

  @EnumField(ProfileStatus, { isNullable: true })
  cohostStatus;

  @EnumField(NotificationKind, { isArray: true })
  disabledNotificationKinds;

  @DateTimeField()
  createdAt;
}
