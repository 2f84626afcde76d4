import { DatabaseService } from '../../src/database/database.service';
import { testContext } from '../support/test-server';

const COUNT_ROWS_SQL = `
  SELECT (SELECT count(*) FROM property_cards) AS cards,
         (SELECT count(*) FROM properties) AS properties,
         (SELECT count(*) FROM photos) AS photos,
         (SELECT count(*) FROM property_owner_names) AS owner_names,
         (SELECT count(*) FROM property_management) AS management,
         (SELECT count(*) FROM property_hidden_cohosts) AS hidden_cohosts`;

/** Counts what queries without a WHERE clause return to `viewer`, as the restricted role. */
export function countVisibleRows(viewer) {
  const database = testContext.server.app.get(DatabaseService);
  return database.runAsUser(viewer?.userId, () => database.queryRow(COUNT_ROWS_SQL));
}

export const NO_ROWS = {
  cards: 0,
  properties: 0,
  photos: 0,
  ownerNames: 0,
  management: 0,
  hiddenCohosts: 0,
};
