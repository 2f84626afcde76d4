import { queryAsUser } from '../support/database';

/** Counts the rows that queries without a WHERE clause return to `viewer`. */
export async function countVisibleRows(viewer) {
  const [counts] = await queryAsUser(
    viewer,
    `SELECT (SELECT count(*) FROM property_cards) AS cards,
            (SELECT count(*) FROM properties) AS properties,
            (SELECT count(*) FROM photos) AS photos,
            (SELECT count(*) FROM property_owner_names) AS owner_names,
            (SELECT count(*) FROM property_management) AS management,
            (SELECT count(*) FROM property_hidden_cohosts) AS hidden_cohosts`,
  );
  return counts;
}

export const NO_ROWS = {
  cards: 0,
  properties: 0,
  photos: 0,
  ownerNames: 0,
  management: 0,
  hiddenCohosts: 0,
};
