import { sql } from 'kysely';
import { builtOnce } from './builtOnce.js';
import { isAnyOf, isSqlite, locking, tableOf, writeRows } from './dialect.js';

// Due work that belongs to no account takes its turn as one more.
const NO_ACCOUNT = 'server';

const SOONER = 'excluded."dueAt" < jobs."dueAt" and jobs.failures = 0';
const MERGE = `do update set payload = excluded.payload, version = excluded.version,
  "dueAt" = case when ${SOONER} then excluded."dueAt" else jobs."dueAt" end
  where ${SOONER} or jobs."heldUntil" is not null or jobs.payload <> excluded.payload`;

/**
 * Adds `{id, kind, payload, version, dueAt, account}` rows. One that already waits takes the new payload and keeps the earlier
 * time; if it is running, its new version makes it run again.
 */
export function addJobs(db, jobs, { keepExisting = false } = {}) {
  const columns = ['id', 'kind', 'payload', 'version', 'dueAt', 'account', 'failures'];
  const rows = jobs.map((job) => [
    job.id,
    job.kind,
    JSON.stringify(job.payload),
    job.version,
    job.dueAt,
    job.account ?? NO_ACCOUNT,
    0,
  ]);
  return writeRows(db, 'jobs', columns, rows, { key: ['id'], onConflict: keepExisting ? 'do nothing' : MERGE });
}

const dueJobs = (db, now) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('dueAt', '<=', now)
    .where((is) => is.or([is('heldUntil', 'is', null), is('heldUntil', '<=', now)]));

const dueKinds = builtOnce((db, given, now) =>
  db
    .selectFrom(tableOf(db, 'given', { kind: 'text' }, given))
    .select('kind')
    .where((is) => is.exists(dueJobs(db, now).whereRef('jobs.kind', '=', 'given.kind'))),
);

export async function kindsWithDueJobs(db, kinds, now) {
  const given = kinds.map((kind) => ({ kind }));
  return (await dueKinds(db, given, now)).map(({ kind }) => kind);
}

/**
 * Takes the longest-waiting job of the next account, in the order of their ids, after `afterAccount` and not among
 * the `busyAccounts`. No other process gets it before `heldUntil`.
 */
export async function claimJob(db, kind, { afterAccount, busyAccounts = [], now, heldUntil }) {
  const waiting = dueJobs(db, now)
    .where('kind', '=', kind)
    .where('account', '>', afterAccount)
    .$if(busyAccounts.length > 0, (query) => query.where('account', 'not in', busyAccounts));
  const next = locking(db, waiting.orderBy('account').orderBy('dueAt').limit(1), { skipLocked: true });
  const job = await db.updateTable('jobs').set({ heldUntil }).where('id', '=', next).returningAll().executeTakeFirst();
  return job && { ...job, payload: JSON.parse(job.payload) };
}

export const holdJobs = (db, ids, heldUntil) =>
  db
    .updateTable('jobs')
    .set({ heldUntil })
    .where(isAnyOf(db, 'id', ids))
    .where('heldUntil', 'is not', null)
    .execute();

export const releaseJob = (db, id, changes = {}) =>
  db
    .updateTable('jobs')
    .set({ heldUntil: null, ...changes })
    .where('id', '=', id)
    .execute();

/** Removes a job that has run, unless it was asked for again meanwhile. */
export async function finishJob(db, { id, version }) {
  const result = await db.deleteFrom('jobs').where('id', '=', id).where('version', '=', version).executeTakeFirst();
  if (result.numDeletedRows === 0n) await releaseJob(db, id, { failures: 0 });
}

/** Makes an account's waiting jobs of one kind due. */
export const hastenJobs = (db, kind, account, now) =>
  db.updateTable('jobs').set({ dueAt: now }).where('kind', '=', kind).where('account', '=', account).execute();

/** Drops the waiting mail to an address. */
export function dropMailTo(db, address) {
  const recipient = isSqlite(db) ? sql`payload->>'to'` : sql`payload::json->>'to'`;
  return db.deleteFrom('jobs').where(recipient, '=', address).execute();
}
