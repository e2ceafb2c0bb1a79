import { sql } from 'kysely';

/** Counts one use in the current window, starting a new window if that has ended. Returns `{used, resetAt}`. */
export function countUse(db, id, now, windowMs) {
  const ended = sql`throttles."resetAt" <= ${now}`;
  return db
    .insertInto('throttles')
    .values({ id, used: 1, resetAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        used: sql`case when ${ended} then 1 else throttles.used + 1 end`,
        resetAt: sql`case when ${ended} then excluded."resetAt" else throttles."resetAt" end`,
      }),
    )
    .returning(['used', 'resetAt'])
    .executeTakeFirstOrThrow();
}

export const uncountUse = (db, id) =>
  db
    .updateTable('throttles')
    .set({ used: sql`used - 1` })
    .where('id', '=', id)
    .execute();
