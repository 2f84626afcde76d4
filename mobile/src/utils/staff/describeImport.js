// The wording of an ImportResultDto.
import { formatCount, formatNumber, joinDetails } from '../formatText';

export const countWrittenRows = ({ createdCount, updatedCount }) => createdCount + updatedCount;

export const formatWrittenRows = (result, { nouns }) =>
  formatCount(countWrittenRows(result), ...nouns);

/** Props for Notice. */
export function describeImportOutcome(result, format) {
  if (!result.canImport) {
    return {
      tone: 'danger',
      icon: 'alert-circle',
      title: `${formatCount(result.errorCount, 'problem')} to fix`,
      message: 'Nothing was imported. Correct the file, save it and choose it again.',
    };
  }
  if (!result.isDryRun) {
    const title = `Imported ${formatWrittenRows(result, format)}`;
    return { tone: 'brand', icon: 'checkmark-circle', title };
  }
  return countWrittenRows(result) === 0
    ? { title: 'Nothing new to import', message: 'Pinekey already has every row of this file.' }
    : { icon: 'eye', title: 'Preview', message: 'Every row is valid. Nothing is saved yet.' };
}

export const listImportStats = ({ isDryRun, createdCount, updatedCount, skippedCount }) => [
  { value: formatNumber(createdCount), label: isDryRun ? 'to add' : 'added' },
  { value: formatNumber(updatedCount), label: isDryRun ? 'to update' : 'updated' },
  { value: formatNumber(skippedCount), label: isDryRun ? 'to skip' : 'skipped' },
];

export const formatCellLocation = ({ rowNumber, column }) =>
  joinDetails(`Row ${rowNumber}`, column);

export const formatTruncation = (listedCount, totalCount) =>
  listedCount < totalCount
    ? `The first ${formatNumber(listedCount)} of ${formatNumber(totalCount)}.`
    : undefined;
