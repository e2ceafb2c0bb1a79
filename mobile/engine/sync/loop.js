import { HOUR, MINUTE } from '../../../domain/time.js';
import { backoff } from '../../api/backoff.js';
import { AppError } from '../../api/errors.js';
import { listenForEvents } from '../../api/events.js';
import { refreshKeptSites } from '../offline.js';
import { retryPhotos } from '../queue/repairs.js';
import { forgetOldChanges } from '../space.js';
import { syncRound } from './round.js';

// In case a proxy holds back the event stream.
const POLL_INTERVAL = 2 * MINUTE;

// Many sensors reporting at once cost one sync.
const EVENT_INTERVAL = 100;

/** Decides when to sync: after a save, on an event, on reconnection, in the foreground, and with backoff on failure. */
export function startSyncLoop(account, { onReconnect }) {
  let timer;
  let dueAt = Infinity;
  let running = false;
  let wanted = false;
  let reconnected = false;
  let stopped = false;
  let failures = 0;
  let lastRunAt = -Infinity;
  let tidiedAt = -Infinity;
  let stopListening = null;

  function schedule(delay) {
    const at = performance.now() + delay;
    if (stopped || at >= dueAt) return;
    clearTimeout(timer);
    dueAt = at;
    timer = setTimeout(run, delay);
  }

  async function tidy() {
    tidiedAt = performance.now();
    await forgetOldChanges(account);
    await refreshKeptSites(account);
  }

  async function run() {
    dueAt = Infinity;
    wanted = running;
    if (running) return;
    running = true;
    lastRunAt = performance.now();
    try {
      if (reconnected) {
        reconnected = false;
        await retryPhotos(account);
      }
      await syncRound(account);
      failures = 0;
      if (performance.now() - tidiedAt > HOUR) tidy().catch(account.report);
      schedule(wanted ? 0 : POLL_INTERVAL);
    } catch (error) {
      // The Sync screen shows the message. Anything but the app's own errors is a fault worth logging too.
      if (!(error instanceof AppError)) account.report(error);
      schedule(reconnected ? 0 : backoff(failures++));
    } finally {
      running = false;
    }
  }

  function reconnect() {
    reconnected = true;
    failures = 0;
    schedule(0);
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
      onEvent: () => schedule(Math.max(0, lastRunAt + EVENT_INTERVAL - performance.now())),
    });
  }

  return {
    // After the frame that shows the save.
    request: () => schedule(100),
    reconnect,
    setLive,
    stop() {
      stopped = true;
      clearTimeout(timer);
      setLive(false);
    },
  };
}
