import { createApiClient } from '../support/api-client';

/** @param {string} pathSuffix For example `properties?dryRun`. */
export const uploadCsv = (account, pathSuffix, lines) =>
  createApiClient(account)
    .post(`/staff/imports/${pathSuffix}`)
    .attach('file', Buffer.from(lines.join('\n')), 'import.csv');
