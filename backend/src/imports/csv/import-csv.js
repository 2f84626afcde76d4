import { RuleViolationException } from '../../common/errors/api-exceptions';
import { ErrorCode } from '../../common/errors/error-code';
import {
  ImportAction,
  MAX_LISTED_ERROR_COUNT,
  MAX_PREVIEW_ROW_COUNT,
} from '../dto/import-result.dto';
import { iterateBatches } from '../iterate-batches';
import { readRecords } from './read-records';

const BATCH_SIZE = 2_000;
const MAX_QUOTED_VALUE_LENGTH = 100;

const truncateValue = (error) => ({
  ...error,
  value: error.value.slice(0, MAX_QUOTED_VALUE_LENGTH).toWellFormed(),
});

function createInvalidRowsException(errors) {
  const fieldErrors = errors
    .slice(0, MAX_LISTED_ERROR_COUNT)
    .map(({ rowNumber, column, reason }) => ({
      field: 'file',
      reason: column ? `Row ${rowNumber}, ${column}: ${reason}` : `Row ${rowNumber}: ${reason}`,
    }));
  return new RuleViolationException({
    code: ErrorCode.CSV_INVALID,
    message: `file has errorCount=${errors.length}`,
    reason: `Nothing was imported. ${fieldErrors[0].reason}`,
    fieldErrors,
  });
}

/**
 * Previews or imports a file, and returns an ImportResultDto. The request's transaction makes the
 * batches atomic.
 *
 * @param {Buffer} buffer
 * @param {object} options
 * @param {import('./read-records').CsvFormat} options.format
 * @param {boolean} options.isDryRun
 * @param {(records: object[]) => Promise<Map<string, string>>} options.previewRecords Returns the
 *   ImportAction by key of each record that is not skipped.
 * @param {Function} options.saveRecords Writes one batch, and returns the same.
 */
export async function importCsv(buffer, { format, isDryRun, previewRecords, saveRecords }) {
  const { rowCount, entries, errors, ignoredColumns } = await readRecords(buffer, format);
  if (errors.length > 0 && !isDryRun) {
    throw createInvalidRowsException(errors);
  }

  const processRecords = isDryRun ? previewRecords : saveRecords;
  const actions = [];
  for await (const batch of iterateBatches(entries, BATCH_SIZE)) {
    const actionByKey = await processRecords(batch.map(({ record }) => record));
    actions.push(...batch.map(({ key }) => actionByKey.get(key) ?? ImportAction.SKIP));
  }

  const countActions = (expected) => actions.filter((action) => action === expected).length;
  const createdCount = countActions(ImportAction.CREATE);
  const updatedCount = countActions(ImportAction.UPDATE);
  const invalidRowCount = new Set(errors.map(({ rowNumber }) => rowNumber)).size;
  return {
    isDryRun,
    canImport: errors.length === 0,
    rowCount,
    createdCount,
    updatedCount,
    skippedCount: rowCount - createdCount - updatedCount - invalidRowCount,
    errorCount: errors.length,
    errors: errors.slice(0, MAX_LISTED_ERROR_COUNT).map(truncateValue),
    ignoredColumns,
    previewRows: entries.slice(0, MAX_PREVIEW_ROW_COUNT).map(({ rowNumber, record }, index) => ({
      rowNumber,
      action: actions[index],
      ...format.describeRecord(record),
    })),
  };
}
