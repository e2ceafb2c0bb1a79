import { sql } from 'kysely';

/** A verdict is worked out by the rules in domain/, which have changed, so each stored one is left to due work again. */
export async function up(db) {
  await sql`
    insert into jobs (id, kind, payload, account, version, "dueAt", failures)
    select 'verdict:' || id, 'verdict', '{"gaugeId":"' || id || '"}', 'server', '', 0, 0
    from gauges where "readingCount" > 1 and unit <> 'pctRH'
    on conflict (id) do nothing`.execute(db);
}
