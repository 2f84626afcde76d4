import pg from 'pg';
import { StartupError } from '../config/startup-error';
import { APPLICATION_ROLE } from './connection-pool';

const INVALID_ROLE_SQLSTATE = '22023';
const MIGRATION_HINT = 'The database at DATABASE_URL is not migrated. Run `npm run migrate`.';

/** Opens a single connection, or throws a StartupError that says what to set. */
export async function connectToDatabase(clientOptions) {
  const client = new pg.Client({ connectionTimeoutMillis: 5_000, ...clientOptions });
  try {
    await client.connect();
    return client;
  } catch (error) {
    if (error.code === INVALID_ROLE_SQLSTATE) {
      throw new StartupError(MIGRATION_HINT);
    }
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}). Start it, or set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
}

/** Checks that the database is reachable and migrated, and that requests get the restricted role. */
export async function verifyDatabase(databaseUrl) {
  const client = await connectToDatabase({
    connectionString: databaseUrl,
    options: `-c role=${APPLICATION_ROLE}`,
  });
  const { rows } = await client
    .query("SELECT current_user AS role, to_regclass('property_cards') AS cards_view")
    .finally(() => client.end());

  if (rows[0].role !== APPLICATION_ROLE) {
    throw new StartupError(
      `Requests would run as role=${rows[0].role}, not ${APPLICATION_ROLE}. ` +
        'Remove the options parameter from DATABASE_URL, and connect without a pooler.',
    );
  }
  if (rows[0].cards_view === null) {
    throw new StartupError(MIGRATION_HINT);
  }
}
