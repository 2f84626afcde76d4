import { connectToDatabase } from '../../backend/src/database/verify-database';

const DEMO_IDS_SQL = `
  SELECT title AS name, id FROM properties
  UNION ALL
  SELECT business_name, id FROM cohost_profiles
  UNION ALL
  SELECT properties.title || ' with ' || cohost_profiles.business_name, conversations.id
  FROM conversations
  JOIN properties ON properties.id = conversations.property_id
  JOIN cohost_profiles ON cohost_profiles.id = conversations.cohost_id
  UNION ALL
  SELECT target_type || ' report', id FROM reports`;

/** Returns the generated ids of the demo records, by the names that screen paths use. */
export async function findDemoIds(databaseUrl) {
  const client = await connectToDatabase({ connectionString: databaseUrl });
  const { rows } = await client.query(DEMO_IDS_SQL).finally(() => client.end());
  return Object.fromEntries(rows.map(({ name, id }) => [name, id]));
}

/** Replaces each `{name}` in `path` with that record's id. */
export const resolvePath = (path, demoIds) =>
  path.replace(/{(.+?)}/g, (placeholder, name) => {
    if (!demoIds[name]) {
      throw new Error(`path=${path} refers to name=${name}, which is not in the demo data`);
    }
    return demoIds[name];
  });
