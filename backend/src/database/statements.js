import { rethrowDatabaseError } from './connection-pool';

const statementBySql = new Map();

/** A named statement is parsed and planned once per connection, so `sql` must hold no values. */
function getStatement(sql) {
  if (!statementBySql.has(sql)) {
    statementBySql.set(sql, { name: `statement_${statementBySql.size}` });
  }
  return statementBySql.get(sql);
}

const toCamelCase = (name) => name.replace(/_(.)/g, (match, letter) => letter.toUpperCase());

function createRowConverter(fields) {
  const keys = fields.map((field) => toCamelCase(field.name));
  // Copying a complete object is several times faster than adding its keys one by one.
  const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
  return (values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => {
      if (values[index] !== null) {
        row[key] = values[index];
      }
    });
    return row;
  };
}

/** Runs one statement and returns its rows, with camelCase keys. */
export async function executeStatement(client, sql, parameters = []) {
  const statement = getStatement(sql);
  const { fields, rows } = await client
    .query({ name: statement.name, text: sql, rowMode: 'array' }, parameters)
    .catch(rethrowDatabaseError);
  statement.convertRow ??= createRowConverter(fields);
  return rows.map(statement.convertRow);
}

/** Runs SQL that takes no parameters and returns no rows. */
export const executeCommand = (client, sql) => client.query(sql).catch(rethrowDatabaseError);

export async function executeTransaction(client, callback) {
  await executeCommand(client, 'BEGIN');
  try {
    const result = await callback();
    await executeCommand(client, 'COMMIT');
    return result;
  } catch (error) {
    await executeCommand(client, 'ROLLBACK');
    throw error;
  }
}
