import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { DEVELOPMENT_DATABASE_URL } from './database-admin';

const DEFAULT_PORT = '3000';
const EXPO_PORT = 8081;

/** The address at which a phone on the same network reaches this machine. */
function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns `variables` with a development default for each one that is missing. */
export function addDevelopmentDefaults(variables, host = findLanAddress() ?? 'localhost') {
  const port = variables.PORT ?? DEFAULT_PORT;
  return {
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    PORT: port,
    PUBLIC_URL: `http://${host}:${port}`,
    // Required by validation only: the development mailer opens no connection.
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'Pinekey <hello@pinekey.example>',
    SIGNING_SECRET: 'development-signing-secret-not-for-production',
    STORAGE_DIRECTORY: path.join(__dirname, '..', 'storage'),
    CORS_ORIGINS: ['localhost', '127.0.0.1', host]
      .map((name) => `http://${name}:${EXPO_PORT}`)
      .join(),
    ...variables,
  };
}
