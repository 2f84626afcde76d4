import { isDeepStrictEqual } from 'node:util';
import { iterateBatches } from '../iterate-batches';
import { createRowParser } from './create-row-parser';
import { readTable } from './read-table';

const BATCH_SIZE = 100;

/**
 * @typedef {object} CsvFormat
 * @property {Array<{ field: string, names: string[], parseCell: Function, isOptional?: boolean }>}
 *   columns The first of `names` is the one shown to the user.
 * @property {Function} dtoClass The matching editor's DTO, whose rules also apply to each row.
 * @property {(values: object) => { record?: object, error?: { field: string, reason: string } }}
 *   buildRecord
 * @property {(record: object) => string} getKey Rows with one key describe the same record.
 * @property {string} keyField The column that gets the error when two such rows differ.
 * @property {(record: object) => { title: string, detail: string }} describeRecord
 */

/** An error can name an optional column that the file lacks, or no column. */
function toRowError({ field, reason }, { rowNumber, cells }, headings, columns) {
  const column = columns.find((candidate) => candidate.field === field);
  const cellIndex = column ? headings.findIndex((heading) => heading.column === column) : -1;
  const columnName = headings[cellIndex]?.name ?? column?.names[0] ?? null;
  return { rowNumber, column: columnName, value: cells[cellIndex] ?? '', reason };
}

/**
 * Reads a CSV file into validated records, each key once. `rowCount` includes the repeated rows.
 *
 * @param {Buffer} buffer
 * @param {CsvFormat} format
 */
export async function readRecords(buffer, format) {
  const { headings, rows } = await readTable(buffer, format.columns);
  const parseRow = createRowParser(headings, format);
  const entryByKey = new Map();
  const rowErrors = [];

  function addRecord(record, rowNumber) {
    const key = format.getKey(record);
    const firstEntry = entryByKey.get(key);
    if (!firstEntry) {
      entryByKey.set(key, { key, rowNumber, record });
    } else if (!isDeepStrictEqual(firstEntry.record, record)) {
      const reason = `This is also in row ${firstEntry.rowNumber}, with different details. Keep one row.`;
      return [{ field: format.keyField, reason }];
    }
    return [];
  }

  for await (const batch of iterateBatches(rows, BATCH_SIZE)) {
    for (const row of batch) {
      const result = parseRow(row.cells);
      const errors = result.record ? addRecord(result.record, row.rowNumber) : result.errors;
      rowErrors.push(...errors.map((error) => toRowError(error, row, headings, format.columns)));
    }
  }

  return {
    rowCount: rows.length,
    entries: [...entryByKey.values()],
    errors: rowErrors,
    ignoredColumns: headings.filter(({ name, column }) => name && !column).map(({ name }) => name),
  };
}
