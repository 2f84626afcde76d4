import { REQUIRED_MESSAGE } from '../../common/fields/define-field';
import { createFieldValidator } from './create-field-validator';

const MAX_CELL_LENGTH = 2_000;
const EXTRA_CELLS_REASON =
  'This row has more cells than the header. Put quotation marks around a value that contains a comma.';

const normalizeCell = (cell) =>
  cell
    .normalize()
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

function createCellParser(column, dtoClass) {
  const validateValue = createFieldValidator(dtoClass, column.field);
  return (cell = '') => {
    if (cell.length > MAX_CELL_LENGTH) {
      return {
        reason: `This is longer than ${MAX_CELL_LENGTH.toLocaleString('en-US')} characters.`,
      };
    }
    const text = normalizeCell(cell);
    if (!text) {
      return column.isOptional ? {} : { reason: REQUIRED_MESSAGE };
    }
    const { value, reason } = column.parseCell(text);
    return { value, reason: reason ?? validateValue(value) };
  };
}

/** Returns a function from a row's cells to `{ record }` or `{ errors: [{ field, reason }] }`. */
export function createRowParser(headings, { dtoClass, buildRecord }) {
  const cellParsers = headings.flatMap(({ column }, cellIndex) =>
    column ? { cellIndex, field: column.field, parseCell: createCellParser(column, dtoClass) } : [],
  );

  return (cells) => {
    if (cells.slice(headings.length).some((cell) => cell.trim())) {
      return { errors: [{ reason: EXTRA_CELLS_REASON }] };
    }

    const values = {};
    const errors = [];
    for (const { cellIndex, field, parseCell } of cellParsers) {
      const { value, reason } = parseCell(cells[cellIndex]);
      values[field] = value;
      if (reason) {
        errors.push({ field, reason });
      }
    }
    if (errors.length > 0) {
      return { errors };
    }

    const { record, error } = buildRecord(values);
    return error ? { errors: [error] } : { record };
  };
}
