import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

/** Returns the rows of data/<tableName>.csv. An empty cell is null. */
export function readTable(tableName) {
  const text = readFileSync(path.join(__dirname, 'data', `${tableName}.csv`), 'utf8');
  const { data, errors } = Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  if (errors.length > 0) {
    throw new Error(
      `tableName=${tableName} is invalid at row=${errors[0].row}: ${errors[0].message}`,
    );
  }
  return data;
}

export const splitList = (cell) => cell?.split(';') ?? [];
