import { HOUR, MINUTE } from '../../../domain/time.js';
import { backoff } from '../../api/backoff.js';
import { AppError } from '../../api/errors.js';
import { listenForEvents } from '../../api/events.js';
import { refreshKeptSites } from '../offline.js';
import { nextUpload } from '../queue/entries.js';
import { retryPhotos } from '../queue/repairs.js';
import { fetchPicturesAhead } from '../sitePictures.js';
import { forgetOldChanges } from '../space.js';
import { sendChanges } from './exchange.js';
import { uploadNextFile } from './photos.js';
import { shownAsSyncing } from './round.js';

// In case a proxy holds back the event stream.
const POLL_INTERVAL = 2 * MINUTE;

// Many sensors reporting at once cost one sync.
const EVENT_INTERVAL = 100;

/**
 * Runs `task` at the earliest time asked for, never twice at once. After a failure it runs again when
 * `retryDelay(error, earlierFailures)` says.
 */
function createRunner(task, retryDelay) {
  let timer;
  let dueAt = Infinity;
  let running = false;
  let wanted = false;
  let stopped = false;

  async function run() {
    dueAt = Infinity;
    wanted = running;
    if (running) return;
    running = true;
    try {
      await task();
      runner.failures = 0;
    } catch (error) {
      runner.runIn(retryDelay(error, runner.failures++));
    }
    running = false;
    if (wanted) runner.runIn(0);
  }

  const runner = {
    failures: 0,
    runIn(delay) {
      const at = performance.now() + delay;
      if (stopped || at >= dueAt) return;
      clearTimeout(timer);
      dueAt = at;
      timer = setTimeout(run, delay);
    },
    isIdle: () => !running && dueAt === Infinity,
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
  return runner;
}

/**
 * Lets sensors' routine messages wait for the next sync, for a screen that does not show them: with many sensors, a call
 * for each would keep a weak link busy. Alerts still come at once. The returned function ends that, and catches up.
 */
export function deferRoutineNews(account) {
  const news = { waiting: false };
  account.routineNews = news;
  return () => {
    account.routineNews = null;
    if (news.waiting) account.requestSync();
  };
}

/**
 * Decides when to sync: after a save, on an event, on reconnection, in the foreground, and with backoff on failure.
 * Files go up beside the changes, so that a reading never waits for a photo, nor a photo for a download.
 */
export function startSyncLoop(account, { onReconnect }) {
  let reconnected = false;
  let lastRunAt = -Infinity;
  let tidiedAt = -Infinity;
  let tidiedSites = null;
  let stopListening = null;

  const storedSites = () => account.getState().records.entities.site;

  async function tidy() {
    [tidiedAt, tidiedSites] = [performance.now(), storedSites()];
    await forgetOldChanges(account);
    await account.inTurn('kept sites', () => refreshKeptSites(account));
  }

  function afterFailure(error, failures) {
    // The Sync screen shows the message. Anything but the app's own errors is a fault worth logging too.
    if (!(error instanceof AppError)) account.report(error);
    return backoff(failures);
  }

  async function sendFiles() {
    while (await uploadNextFile(account)) changes.runIn(0);
  }

  async function syncChanges() {
    lastRunAt = performance.now();
    if (reconnected) {
      reconnected = false;
      await retryPhotos(account);
    }
    for (let more = true; more;) {
      more = await sendChanges(account);
      if (files.isIdle() && nextUpload(account.getState().queue)) files.runIn(0);
    }
    // A site that has just been assigned may be visited within the hour.
    if (performance.now() - tidiedAt > HOUR || storedSites() !== tidiedSites) tidy().catch(account.report);
    fetchPicturesAhead(account).catch((error) => error instanceof AppError || account.report(error));
    changes.runIn(POLL_INTERVAL);
  }

  const files = createRunner(() => shownAsSyncing(account, sendFiles), afterFailure);
  const changes = createRunner(
    () => shownAsSyncing(account, syncChanges),
    (error, failures) => {
      if (!error.fellSilent || !account.link.isWorthRetryingAtOnce()) return afterFailure(error, failures);
      // The stream's connection has most likely hung with this one.
      setLive(Boolean(stopListening));
      return 0;
    },
  );

  function reconnect() {
    reconnected = true;
    if (files.failures > 0) files.runIn(0);
    changes.failures = files.failures = 0;
    changes.runIn(0);
  }

  /** The stream is open only in the foreground: phones suspend it, and browsers allow few connections to one host. */
  function setLive(live) {
    stopListening?.();
    stopListening = null;
    if (!live) return;
    stopListening = listenForEvents(account.client(), {
      onOpen() {
        reconnect();
        onReconnect();
      },
      onEvent({ routine }) {
        if (routine && account.routineNews) account.routineNews.waiting = true;
        else changes.runIn(Math.max(0, lastRunAt + EVENT_INTERVAL - performance.now()));
      },
    });
  }

  return {
    request() {
      // With no network, the retry that is already due will do. Otherwise, go after the frame that shows the save.
      if (account.getState().sync.connected || changes.failures === 0) changes.runIn(100);
    },
    reconnect,
    setLive,
    stop() {
      changes.stop();
      files.stop();
      setLive(false);
    },
  };
}
