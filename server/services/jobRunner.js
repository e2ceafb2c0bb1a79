import { setImmediate as letRequestsIn, setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../../domain/time.js';
import { addJobs, holdJobs, kindsWithDueJobs } from '../data/jobs.js';

const POLL_MS = 500;
// A process that dies loses its jobs to another after this long. A live one keeps extending its hold.
const HOLD_MS = 30_000;
// How long other due work stands back for an urgent job. A mail server that hangs must not stop all the rest.
const HEAD_START_MS = 1000;

const backOff = (failures) => Math.min(2000 * 2 ** failures, 30 * MINUTE);

/**
 * Runs due work of these `kinds`, which server/jobs.js describes. Within a kind the accounts take turns: if one has
 * 2,000 mails waiting when another's comes, that one is next.
 */
export function createJobRunner(app, kinds) {
  const { db, log } = app;
  const lanes = new Map(Object.keys(kinds).map((kind) => [kind, new Set()]));
  const held = new Map();
  const lastAccount = new Map();
  const headStarts = new Set();
  let timers = [];
  let stopped = false;
  let looking = null;
  const onError = (error) => log.error({ err: error }, 'due work could not be read');

  async function runJob(job) {
    const { run, every, retryDelays } = kinds[job.kind];
    const release = (failures, dueAt) => app.writer.run('releaseJob', job.id, { failures, dueAt });
    try {
      const againAt = (await run(app, job.payload))?.againAt;
      if (againAt) return release(0, againAt);
    } catch (error) {
      const delay = retryDelays ? retryDelays[job.failures] : backOff(job.failures);
      log.warn({ err: error, kind: job.kind, retryInMs: delay ?? null }, 'due work failed');
      if (delay !== undefined) return release(job.failures + 1, app.now() + delay);
    }
    return every ? release(0, app.now() + every) : app.writer.run('finishJob', job);
  }

  async function claimInTurn(kind) {
    const running = kinds[kind].onePerAccount ? [...held.values()].filter((job) => job.kind === kind) : [];
    const busyAccounts = running.map(({ account }) => account);
    const claim = (afterAccount) =>
      app.writer.run('claimJob', kind, { afterAccount, busyAccounts, now: app.now(), heldUntil: app.now() + HOLD_MS });
    const last = lastAccount.get(kind);
    const job = (last && (await claim(last))) ?? (await claim(''));
    lastAccount.set(kind, job?.account);
    return job;
  }

  function giveHeadStart(running) {
    const headStart = Promise.race([running, sleep(HEAD_START_MS, null, { ref: false })]);
    headStarts.add(headStart);
    headStart.then(() => headStarts.delete(headStart));
  }

  async function drain(kind) {
    const { urgent } = kinds[kind];
    while (!stopped) {
      if (!urgent) await Promise.all(headStarts);
      const job = await claimInTurn(kind);
      if (!job) return;
      held.set(job.id, job);
      const running = runJob(job)
        .catch(onError)
        .finally(() => held.delete(job.id));
      if (urgent) giveHeadStart(running);
      await running;
      await letRequestsIn();
    }
  }

  // Each kind has lanes of its own, so that a slow weather source never delays an alert's mail.
  async function startDue() {
    const due = await kindsWithDueJobs(db, [...lanes.keys()], app.now());
    for (const kind of due) {
      const running = lanes.get(kind);
      while (running.size < (kinds[kind].concurrency ?? 1)) {
        const lane = drain(kind)
          .catch(onError)
          .finally(() => running.delete(lane));
        running.add(lane);
      }
    }
    return due.length > 0;
  }

  const idle = () => Promise.all([...lanes.values()].flatMap((running) => [...running]));

  function wake() {
    if (timers.length === 0) return;
    looking ??= letRequestsIn()
      .then(startDue)
      .catch(onError)
      .finally(() => (looking = null));
  }

  const extendHolds = () => held.size > 0 && holdJobs(db, [...held.keys()], app.now() + HOLD_MS).catch(onError);

  return {
    wake,
    async start({ poll }) {
      const recurring = Object.keys(kinds).filter((kind) => kinds[kind].every);
      const jobs = recurring.map((kind) => ({ id: kind, kind, payload: {}, version: kind, dueAt: app.now() }));
      await addJobs(db, jobs, { keepExisting: true });
      for (const { onStart } of Object.values(kinds)) await onStart?.(app);
      if (poll) timers = [setInterval(wake, POLL_MS), setInterval(extendHolds, HOLD_MS / 3)];
    },
    /** Runs all that is due, and all that this makes due. */
    async runDue() {
      do await idle();
      while (await startDue());
    },
    async stop() {
      stopped = true;
      timers.splice(0).forEach(clearInterval);
      await looking;
      await idle();
    },
  };
}
