import { randomUUID } from 'node:crypto';
import { usersOnSites } from '../data/members.js';
import { listenToProcesses, notifyProcesses } from '../data/notifications.js';

// Commits this close together share one event.
const GATHER_MS = 20;
const ITEMS_PER_NOTIFICATION = 60;

/** Tells the open streams of a site's members that it changed, in this process and in the others. */
export async function openEvents({ db, config, log }) {
  const processId = randomUUID();
  const streamsByUser = new Map();
  const onError = (error) => log.warn({ err: error }, 'live events were interrupted');
  let gathered = null;
  let flushing = Promise.resolve();

  async function deliver({ siteIds, ended, routine }) {
    for (const { userId, siteId } of ended) {
      for (const stream of streamsByUser.get(userId) ?? []) {
        if (siteId) stream.send(siteId);
        stream.end();
      }
    }
    if (streamsByUser.size === 0 || siteIds.length === 0) return;
    // Membership is read for every event, so that nobody hears of a site that they have left.
    for (const { userId, siteId } of await usersOnSites(db, [...streamsByUser.keys()], siteIds)) {
      for (const stream of streamsByUser.get(userId) ?? []) stream.send(siteId, routine);
    }
  }

  async function tellOtherProcesses({ siteIds, ended, routine }) {
    for (let start = 0; start < Math.max(siteIds.length, ended.length); start += ITEMS_PER_NOTIFICATION) {
      const part = (items) => items.slice(start, start + ITEMS_PER_NOTIFICATION);
      await notifyProcesses(db, { processId, siteIds: part(siteIds), ended: part(ended), routine });
    }
  }

  function flush() {
    clearTimeout(gathered.timer);
    const message = { siteIds: [...gathered.siteIds], ended: gathered.ended, routine: gathered.routine };
    gathered = null;
    flushing = Promise.all([deliver(message), config.databaseUrl && tellOtherProcesses(message)]).catch(onError);
  }

  function endStreams() {
    for (const streams of streamsByUser.values()) for (const stream of streams) stream.end();
  }

  const stopListening =
    config.databaseUrl &&
    (await listenToProcesses(config.databaseUrl, {
      onMessage: (message) => message.processId === processId || deliver(message).catch(onError),
      // Clients sync when their stream reopens, which brings whatever was missed.
      onResume: endStreams,
      onError,
    }));

  return {
    endStreams,
    announce(siteIds, ended, routine) {
      if (siteIds.length + ended.length === 0) return;
      gathered ??= { siteIds: new Set(), ended: [], routine, timer: setTimeout(flush, GATHER_MS) };
      gathered.routine &&= routine;
      for (const siteId of siteIds) gathered.siteIds.add(siteId);
      gathered.ended.push(...ended);
    },
    /** `stream` has `send(siteId, routine)` and `end()`. Returns the function that unsubscribes it. */
    subscribe(userId, stream) {
      const streams = streamsByUser.get(userId) ?? new Set();
      streamsByUser.set(userId, streams.add(stream));
      return () => streams.delete(stream) && streams.size === 0 && streamsByUser.delete(userId);
    },
    async close() {
      if (gathered) flush();
      await flushing;
      if (stopListening) await stopListening();
    },
  };
}
