import { randomUUID } from 'node:crypto';
import pino from 'pino';
import { openDatabase } from './data/connection.js';
import { writeFact } from './data/facts.js';
import { createWriteLock } from './data/writeLock.js';
import { createMailer } from './gateways/mail.js';
import { openPhotoStore } from './gateways/photoStore.js';
import { createWeatherSource } from './gateways/weather.js';
import { createWorkers } from './gateways/workers.js';
import { JOB_KINDS } from './jobs.js';
import { openEvents } from './services/events.js';
import { createJobRunner } from './services/jobRunner.js';
import { createAnalysisCache } from './services/links/analysisCache.js';
import { createInlineWriter, createWriterThread } from './writer/writer.js';

/** Opens everything that services work with. `now` is the one clock that they read. */
export async function openApp(settings, { now = Date.now, writerThread = false } = {}) {
  const config = { ...settings, writeLock: createWriteLock() };
  const log = pino({ level: config.logLevel });
  const photoStore = await openPhotoStore(config);
  const db = await openDatabase(config, log);
  await writeFact(db, 'epoch', randomUUID(), { keepExisting: true });

  const app = {
    config,
    now,
    log,
    db,
    photoStore,
    mailer: createMailer(config, log),
    weather: config.weather ? createWeatherSource(config.weather, now) : null,
    workers: createWorkers(),
    cachedAnalysis: createAnalysisCache(db),
    onCommit({ siteIds, routine, endedStreams, hasDueJobs }) {
      app.events.announce(siteIds, endedStreams, routine);
      if (hasDueJobs) app.jobs.wake();
    },
    async close() {
      await app.jobs.stop();
      await app.writer.close();
      await app.events.close();
      await app.workers.close();
      await db.destroy();
    },
  };
  app.events = await openEvents(app);
  app.jobs = createJobRunner(app, JOB_KINDS);
  app.writer = writerThread ? createWriterThread(app) : createInlineWriter(app);
  return app;
}
