import { defineEnum } from '../../common/define-enum';
import {
  BooleanField,
  EnumField,
  IntegerField,
  ObjectField,
  StringField,
} from '../../common/fields';

export const MAX_LISTED_ERROR_COUNT = 100;
export const MAX_PREVIEW_ROW_COUNT = 100;

export const ImportAction = defineEnum('ImportAction', ['create', 'update', 'skip']);

class ImportErrorDto {
  @IntegerField({ description: 'As the spreadsheet shows it.' })
  rowNumber;

  @StringField({ isNullable: true, description: 'The heading in the file; null for a whole row.' })
  column;

  @StringField({ description: 'The start of the cell’s text.' })
  value;

  @StringField()
  reason;
}

class ImportPreviewRowDto {
  @IntegerField()
  rowNumber;

  @EnumField(ImportAction)
  action;

  @StringField()
  title;

  @StringField({ description: 'The row’s values as they were read, for the user.' })
  detail;
}

export class ImportResultDto {
  @BooleanField()
  isDryRun;

  @BooleanField({ description: 'False while any row has an error.' })
  canImport;

  @IntegerField({ description: 'The non-empty rows below the header.' })
  rowCount;

  @IntegerField()
  createdCount;

  @IntegerField()
  updatedCount;

  @IntegerField({ description: 'Rows that are already stored, or that repeat an earlier row.' })
  skippedCount;

  @IntegerField()
  errorCount;

  @ObjectField(ImportErrorDto, { isArray: true, maxItems: MAX_LISTED_ERROR_COUNT })
  errors;

  @StringField({ isArray: true, description: 'Headings that match no known column.' })
  ignoredColumns;

  @ObjectField(ImportPreviewRowDto, { isArray: true, maxItems: MAX_PREVIEW_ROW_COUNT })
  previewRows;
}
