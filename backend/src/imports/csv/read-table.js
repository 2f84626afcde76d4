import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { ApiException } from '../../common/errors/api-exceptions';
import { ErrorCode } from '../../common/errors/error-code';
import { MAX_CSV_ROW_COUNT } from '../../common/limits';
import { iterateBatches } from '../iterate-batches';
import { findHeader } from './find-header';
import { InvalidCsvException } from './invalid-csv-exception';

const CHUNK_LENGTH = 65_536;
// Excel reads this line as a setting and shows no row for it.
const DELIMITER_DIRECTIVE_PATTERN = /^sep=.\r?\n/i;

function decodeText(buffer) {
  if (!isUtf8(buffer) || buffer.includes(0)) {
    throw new InvalidCsvException({
      message: 'file is not valid UTF-8 or contains a NUL byte',
      reason: 'This file isn’t in the CSV UTF-8 format. Save it as “CSV UTF-8” and try again.',
    });
  }
  return new TextDecoder().decode(buffer);
}

const createQuoteException = (rowNumber) =>
  new InvalidCsvException({
    message: `rowNumber=${rowNumber} has an unbalanced quote`,
    reason: `Row ${rowNumber} has a quotation mark that isn’t closed at the end of its cell.`,
  });

const createRowLimitException = () =>
  new ApiException({
    statusCode: 413,
    code: ErrorCode.PAYLOAD_TOO_LARGE,
    message: `file exceeds maxRowCount=${MAX_CSV_ROW_COUNT}`,
    reason: `That file has too many rows. The limit is ${MAX_CSV_ROW_COUNT.toLocaleString('en-US')}.`,
  });

const createEmptyFileException = () =>
  new InvalidCsvException({
    message: 'file has rowCount=0',
    reason: 'This file has no rows to import.',
  });

function parseRows(text, header) {
  const source = Readable.from(iterateBatches(text, CHUNK_LENGTH));
  const rows = [];
  let rowNumber = 0;

  // Papa Parse passes an exception from `step` to `error`.
  function appendRow({ data: cells, errors }) {
    rowNumber += 1;
    if (errors.length > 0) {
      throw createQuoteException(rowNumber);
    }
    if (rowNumber > header.rowNumber && cells.some((cell) => cell.trim())) {
      rows.push({ rowNumber, cells });
    }
    if (rows.length > MAX_CSV_ROW_COUNT) {
      throw createRowLimitException();
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse(source, {
      delimiter: header.delimiter,
      newline: header.newline,
      step: appendRow,
      complete: () => resolve(rows),
      error: reject,
    });
  }).finally(() => source.destroy());
}

/**
 * Returns the header's cells and the non-empty rows below it, numbered as a spreadsheet shows them.
 *
 * @returns {Promise<{ headings: object[], rows: Array<{ rowNumber: number, cells: string[] }> }>}
 */
export async function readTable(buffer, columns) {
  const text = decodeText(buffer).replace(DELIMITER_DIRECTIVE_PATTERN, '');
  if (!text.trim()) {
    throw createEmptyFileException();
  }
  const header = findHeader(text, columns);
  const rows = await parseRows(text, header);
  if (rows.length === 0) {
    throw createEmptyFileException();
  }
  return { headings: header.headings, rows };
}
