import { exitWithError, StartupError } from './config/startup-error';
import { connectToDatabase } from './database/verify-database';

async function grantStaff(commandArguments, databaseUrl) {
  if (commandArguments.length !== 1 || !databaseUrl) {
    throw new StartupError('Usage: DATABASE_URL=postgres://... npm run staff:grant -- EMAIL');
  }
  const email = commandArguments[0].trim().toLowerCase();

  const client = await connectToDatabase({ connectionString: databaseUrl });
  const { rowCount } = await client
    .query('UPDATE users SET is_staff = true WHERE email = $1', [email])
    .finally(() => client.end());

  if (rowCount === 0) {
    throw new StartupError(`No account has email=${email}. The user must sign in once first.`);
  }
  console.log(`Granted staff access to email=${email}.`);
}

grantStaff(process.argv.slice(2), process.env.DATABASE_URL).catch(exitWithError);
