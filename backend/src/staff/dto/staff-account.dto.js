import { StringField, UuidField } from '../../common/fields';

/** A user, as staff see them. */
export class StaffAccountDto {
  @UuidField()
  id;

  @StringField({ description: 'The display name, the e-mail address or "Deleted account".' })
  name;

  @StringField({ isNullable: true })
  email;

  @StringField({ isNullable: true })
  phone;
}
