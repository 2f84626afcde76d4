import { StringField } from '../../common/fields';

export class MarkNotificationsReadDto {
  @StringField({ minLength: 1, maxLength: 200, description: 'The app URL that the user opened.' })
  path;
}
