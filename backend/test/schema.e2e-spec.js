import { ErrorCode } from '../src/common/errors/error-code';
import { queryAsAdmin } from './support/database';

describe('the database schema', () => {
  it('has row-level security on every table', async () => {
    const rows = await queryAsAdmin(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity",
    );

    expect(rows).toEqual([]);
  });

  it('grants the restricted role only views that are security barriers', async () => {
    const rows = await queryAsAdmin(
      `SELECT relname FROM pg_class
       WHERE relnamespace = 'public'::regnamespace AND relkind = 'v'
         AND has_table_privilege('pinekey_app', oid, 'SELECT')
         AND NOT coalesce(reloptions, '{}') @> '{security_barrier=true}'`,
    );

    expect(rows).toEqual([]);
  });

  it('grants the restricted role no write through a view', async () => {
    const rows = await queryAsAdmin(
      `SELECT relname FROM pg_class
       WHERE relnamespace = 'public'::regnamespace AND relkind = 'v'
         AND has_table_privilege('pinekey_app', oid, 'INSERT, UPDATE, DELETE')`,
    );

    expect(rows).toEqual([]);
  });

  it('fixes search_path in every SECURITY DEFINER function', async () => {
    const rows = await queryAsAdmin(
      `SELECT proname FROM pg_proc
       WHERE pronamespace = 'public'::regnamespace AND prosecdef
         AND NOT coalesce(proconfig, '{}') @> ARRAY['search_path=public, pg_temp']`,
    );

    expect(rows).toEqual([]);
  });

  it('raises only documented error codes', async () => {
    const rows = await queryAsAdmin(
      `SELECT (regexp_matches(prosrc, 'raise_api_error\\(\\s*\\d+,\\s*''(\\w+)''', 'g'))[1] AS code
       FROM pg_proc WHERE pronamespace = 'public'::regnamespace`,
    );

    expect(Object.values(ErrorCode)).toEqual(expect.arrayContaining(rows.map((row) => row.code)));
  });
});
