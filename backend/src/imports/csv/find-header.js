import Papa from 'papaparse';
import { InvalidCsvException } from './invalid-csv-exception';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCH_ROW_COUNT = 50;
const SEARCH_LENGTH = 32_768;

/** "Occupancy (%)", "OCCUPANCY" and "occupancy_" are one name. */
const normalizeName = (name) => name.toLowerCase().replace(/\([^()]*\)|[^a-z\d]/g, '');

function indexColumnsByName(columns) {
  return new Map(
    columns.flatMap((column) =>
      [column.field, ...column.names].map((name) => [normalizeName(name), column]),
    ),
  );
}

function assertValidHeader({ headings }, columns) {
  const listNames = (column) =>
    headings.filter((heading) => heading.column === column).map(({ name }) => `“${name}”`);

  const missingColumns = columns.filter(
    (column) => !column.isOptional && listNames(column).length === 0,
  );
  if (missingColumns.length > 0) {
    throw new InvalidCsvException({
      message: `The header lacks columns=${missingColumns.map(({ field }) => field)}`,
      reason: `The header row is missing: ${missingColumns.map(({ names }) => names[0]).join(', ')}.`,
    });
  }

  const repeatedColumn = columns.find((column) => listNames(column).length > 1);
  if (repeatedColumn) {
    const [firstName, secondName] = listNames(repeatedColumn);
    throw new InvalidCsvException({
      message: `The header repeats column=${repeatedColumn.field}`,
      reason: `The columns ${firstName} and ${secondName} mean the same thing. Remove one.`,
    });
  }
}

/**
 * Finds the row and the delimiter that yield the most known column names. Papa Parse's own guess
 * counts fields, which a title row or the commas in an address mislead.
 *
 * @returns {{ delimiter: string, newline: string, rowNumber: number,
 *   headings: Array<{ name: string, column?: object }> }}
 */
export function findHeader(text, columns) {
  const columnByName = indexColumnsByName(columns);
  // Splitting at LF also reads mixed line endings; each cell is trimmed of its CR.
  const newline = text.includes('\n') ? '\n' : '\r';
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text.slice(0, SEARCH_LENGTH), {
      delimiter,
      newline,
      preview: SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex) => {
      const headings = cells.map((cell) => ({
        name: cell.trim(),
        column: columnByName.get(normalizeName(cell)),
      }));
      const matchCount = headings.filter(({ column }) => column).length;
      return { delimiter, newline, rowNumber: rowIndex + 1, headings, matchCount };
    }),
  );
  const [header] = candidates.sort((first, second) => second.matchCount - first.matchCount);
  assertValidHeader(header, columns);
  return header;
}
