import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { API_ORIGIN } from './origins';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/output/web');

function runNpmScript(packageName, scriptArguments, environment) {
  return promisify(execFile)('npm', ['run', ...scriptArguments], {
    cwd: path.join(ROOT_DIRECTORY, packageName),
    env: { ...process.env, ...environment },
  });
}

export const buildServer = () => runNpmScript('backend', ['build']);

export const buildWebApp = () =>
  runNpmScript('mobile', ['build:web', '--', '--output-dir', WEB_BUILD_DIRECTORY], {
    EXPO_PUBLIC_API_URL: API_ORIGIN,
  });

export const grantStaff = (databaseUrl, email) =>
  runNpmScript('backend', ['staff:grant', '--', email], { DATABASE_URL: databaseUrl });
