import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildTestEnvironment } from './test-server';

/** Runs a file of src/ in a new process. The promise settles on exit; `child` is the process. */
export const runEntryPoint = (fileName, { commandArguments = [], environment } = {}) =>
  promisify(execFile)(
    process.execPath,
    ['--require', '@babel/register', path.join('src', fileName), ...commandArguments],
    { cwd: path.join(__dirname, '..', '..'), env: buildTestEnvironment(environment) },
  );
