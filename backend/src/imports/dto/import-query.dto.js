import { Transform } from 'class-transformer';
import { QueryBooleanField } from '../../common/fields';

export class ImportQueryDto {
  @Transform(({ value }) => (value === '' ? true : value))
  @QueryBooleanField({ description: 'Previews without writing. A bare `?dryRun` means true.' })
  dryRun = false;
}
