import { executeStatement } from '../src/database/statements';

export const toSnakeCase = (name) => name.replace(/[A-Z]|\d+/g, (part) => `_${part.toLowerCase()}`);

/** Inserts `values`, whose keys are camelCase column names, and returns the stored row. */
export async function insertTableRow(client, tableName, values) {
  const columns = Object.keys(values).map(toSnakeCase);
  const placeholders = columns.map((column, index) => `$${index + 1}`);
  const [row] = await executeStatement(
    client,
    `INSERT INTO ${tableName} (${columns}) VALUES (${placeholders}) RETURNING *`,
    Object.values(values),
  );
  return row;
}
