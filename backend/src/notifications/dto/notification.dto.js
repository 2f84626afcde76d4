import { NotificationKind } from '../../common/enums';
import { DateTimeField, EnumField, StringField, UuidField } from '../../common/fields';
import { PageType } from '../../common/pagination';

/** Also the payload of the `notification:new` socket event. */
export class NotificationDto {
  @UuidField()
  id;

  @EnumField(NotificationKind)
  kind;

  @StringField()
  title;

  @StringField()
  body;

  @StringField({ description: 'The app URL that a tap opens.' })
  path;

  @UuidField({ isNullable: true })
  propertyId;

  @DateTimeField({
    isNullable: true,
    description: 'Reminders only. With `propertyId`, identifies the copy scheduled on the device.',
  })
  remindAt;

  @DateTimeField()
  createdAt;
}

export class NotificationPageDto extends PageType(NotificationDto) {}
