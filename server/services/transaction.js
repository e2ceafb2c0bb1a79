import { randomUUID } from 'node:crypto';
import { isRace } from '../data/dialect.js';
import { lockHeads, saveHeads } from '../data/feed.js';
import { addJobs } from '../data/jobs.js';
import { accountsOfSites } from '../data/siteAccounts.js';

const ATTEMPTS = 4;

/**
 * One transaction, with what must happen along with it: places in the feed, due work, and live events afterwards.
 * Inside it use `transaction.db` and never `app.db`, which on SQLite would wait for the transaction for ever.
 */
class Transaction {
  #heads = new Map();
  #changedSites = new Map();
  #published = new Map();
  #jobs = new Map();
  #version = randomUUID();
  #endedStreams = new Set();

  constructor(app, db) {
    this.app = app;
    this.db = db;
    this.now = app.now();
  }

  /** Name all the sites in one call, and read what you will change only after it. */
  async lockSites(siteIds) {
    for (const { id, head } of await lockHeads(this.db, siteIds)) if (!this.#heads.has(id)) this.#heads.set(id, head);
  }

  startSite(siteId) {
    this.#heads.set(siteId, 0);
  }

  headOf(siteId) {
    if (!this.#heads.has(siteId)) throw new Error('A site must be locked before it is written');
    return this.#heads.get(siteId);
  }

  /** The next count of a site's feed. Counts follow commit order, because the site is locked. */
  nextSeq(siteId) {
    const head = this.headOf(siteId);
    this.#heads.set(siteId, head + 1);
    if (!this.#changedSites.has(siteId)) this.#changedSites.set(siteId, head);
    return head + 1;
  }

  /** Puts a row at the end of its site's feed. */
  publish(table, row) {
    row.seq = this.nextSeq(row.siteId);
    if (!this.#published.has(table)) this.#published.set(table, new Map());
    this.#published.get(table).set(row.id, row);
  }

  /** Whether this transaction gave out exactly these places of a site's feed. */
  filled({ siteId, after, upTo }) {
    return this.#changedSites.get(siteId) === after && this.#heads.get(siteId) === upTo;
  }

  /** The rows of a table that this transaction put in the feed, each as last written. */
  publishedIn(table) {
    return [...(this.#published.get(table)?.values() ?? [])];
  }

  /** Writes new whole rows of a feed table, and sends them to phones. */
  insert(table, rows) {
    for (const row of rows) this.publish(table, row);
    return table.insert(this.db, rows);
  }

  /** As `insert`, for whole rows that may exist. */
  save(table, rows) {
    for (const row of rows) this.publish(table, row);
    return table.upsert(this.db, rows);
  }

  /** As `save`, and cheaper, for existing rows in which only these columns changed. */
  update(table, rows, columns) {
    for (const row of rows) this.publish(table, row);
    return table.update(this.db, rows, [...columns, 'seq']);
  }

  /**
   * Due work of a kind in server/jobs.js. Jobs with one `key` are one job, due at the earliest time asked for. It runs
   * in the turn of `account`: by default that of the payload's `siteId`, or else of the locked site.
   */
  schedule(kind, payload, { key = randomUUID(), delay = 0, account } = {}) {
    const id = `${kind}:${key}`;
    const dueAt = Math.min(this.now + delay, this.#jobs.get(id)?.dueAt ?? Infinity);
    this.#jobs.set(id, { id, kind, payload, dueAt, account, version: this.#version });
  }

  /** Closes the user's event streams, after a last event for `siteId` if given. They reopen only with valid access. */
  endStreams(userId, siteId) {
    this.#endedStreams.add({ userId, siteId });
  }

  async beforeCommit() {
    const heads = [...this.#changedSites.keys()].map((siteId) => [siteId, this.#heads.get(siteId)]);
    await saveHeads(this.db, heads);
    const jobs = [...this.#jobs.keys()].sort().map((id) => this.#jobs.get(id));
    const [lockedSiteId] = this.#heads.keys();
    const siteOf = ({ payload }) => payload.siteId ?? lockedSiteId;
    const unassigned = jobs.filter((job) => !job.account && siteOf(job));
    const accounts = await accountsOfSites(this.db, unassigned.map(siteOf));
    for (const job of unassigned) job.account = accounts.get(siteOf(job))?.id;
    await addJobs(this.db, jobs);
  }

  /** Whether all that changed is a sensor's state and its gauge's latest figures, with no alert. */
  #isRoutine() {
    const entities = [...this.#published.keys()].map(({ entity }) => entity);
    return entities.includes('sensor') && entities.every((entity) => entity === 'sensor' || entity === 'gauge');
  }

  afterCommit() {
    this.app.onCommit({
      siteIds: [...this.#changedSites.keys()],
      routine: this.#isRoutine(),
      endedStreams: [...this.#endedStreams],
      hasDueJobs: [...this.#jobs.values()].some(({ dueAt }) => dueAt <= this.now),
    });
  }
}

/** Runs `task(transaction)` in a transaction. It runs again if it loses a race, so it must change nothing outside `transaction`. */
export async function transact(app, task) {
  for (let attempt = 1; ; attempt++) {
    try {
      let transaction;
      const result = await app.db.transaction().execute(async (db) => {
        transaction = new Transaction(app, db);
        const outcome = await task(transaction);
        await transaction.beforeCommit();
        return outcome;
      });
      transaction.afterCommit();
      return result;
    } catch (error) {
      if (attempt === ATTEMPTS || !isRace(error)) throw error;
    }
  }
}

/** As `transact`, with these sites locked. */
export const writeSites = (app, siteIds, task) =>
  transact(app, async (transaction) => {
    await transaction.lockSites(siteIds);
    return task(transaction);
  });
