import { isDeepStrictEqual } from 'node:util';
import { plainToInstance } from 'class-transformer';
import { validateSync } from 'class-validator';
import { REQUIRED_MESSAGE } from '../../common/fields/define-field';
import { iterateBatches } from '../iterate-batches';
import { readTable } from './read-table';

const BATCH_SIZE = 100;
const MAX_CELL_LENGTH = 2_000;

/**
 * @typedef {object} CsvFormat
 * @property {Array<{ field: string, names: string[], parseCell: Function, isOptional?: boolean }>}
 *   columns The first of `names` is the one shown to the user.
 * @property {Function} dtoClass The matching editor's DTO, whose rules also apply to each row.
 * @property {(values: object) => { record?: object, error?: { field: string, reason: string } }}
 *   buildRecord
 * @property {(record: object) => string} getKey Rows with one key describe the same thing.
 * @property {string} keyField The column that gets the error when two such rows differ.
 * @property {(record: object) => { title: string, detail: string }} describeRecord
 */

const normalizeCell = (cell = '') =>
  cell
    .normalize()
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

function parseCell(cell, column) {
  if (cell?.length > MAX_CELL_LENGTH) {
    return { reason: `This is longer than ${MAX_CELL_LENGTH.toLocaleString('en-US')} characters.` };
  }
  const text = normalizeCell(cell);
  if (text) {
    return column.parseCell(text);
  }
  return column.isOptional ? {} : { reason: REQUIRED_MESSAGE };
}

function parseRow(cells, headings, { dtoClass, buildRecord }) {
  if (cells.slice(headings.length).some((cell) => cell.trim())) {
    const reason =
      'This row has more cells than the header. Put quotation marks around a value that contains a comma.';
    return { errors: [{ reason }] };
  }

  const values = {};
  const errors = [];
  headings.forEach(({ column }, cellIndex) => {
    const { value, reason } = column ? parseCell(cells[cellIndex], column) : {};
    if (reason) {
      errors.push({ field: column.field, reason });
    } else if (value !== undefined) {
      values[column.field] = value;
    }
  });

  const dto = plainToInstance(dtoClass, values);
  for (const { property, constraints } of validateSync(dto, { stopAtFirstError: true })) {
    if (!errors.some(({ field }) => field === property)) {
      errors.push({ field: property, reason: Object.values(constraints)[0] });
    }
  }
  if (errors.length > 0) {
    return { errors };
  }
  const { record, error } = buildRecord(dto);
  return { record, errors: error ? [error] : [] };
}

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
      const result = parseRow(row.cells, headings, format);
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
