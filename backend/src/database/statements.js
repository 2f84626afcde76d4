import { rethrowDatabaseError } from './connection-pool';

const statementNameBySql = new Map();

/** A named statement is parsed and planned once per connection, so `sql` must hold no values. */
function getStatementName(sql) {
  if (!statementNameBySql.has(sql)) {
    statementNameBySql.set(sql, `statement_${statementNameBySql.size}`);
  }
  return statementNameBySql.get(sql);
}

const toCamelCase = (name) => name.replace(/_(.)/g, (match, letter) => letter.toUpperCase());

/** Runs one statement and returns its rows, with camelCase keys. */
export async function executeStatement(client, sql, parameters = []) {
  const { fields, rows } = await client
    .query({ name: getStatementName(sql), text: sql, values: parameters, rowMode: 'array' })
    .catch(rethrowDatabaseError);
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((values) => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  });
}

export async function executeTransaction(client, callback) {
  await executeStatement(client, 'BEGIN');
  try {
    const result = await callback();
    await executeStatement(client, 'COMMIT');
    return result;
  } catch (error) {
    await executeStatement(client, 'ROLLBACK');
    throw error;
  }
}
