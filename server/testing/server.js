import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { readConfig } from '../config.js';
import { members } from '../data/members.js';
import { serve } from '../serve.js';
import { writeSites } from '../services/transaction.js';
import { createCaller, signUpAt } from './client.js';
import { createPostgresDatabase, POSTGRES_URL } from './databases.js';

export const temporaryFolder = () => fs.mkdtemp(path.join(os.tmpdir(), 'hairline-'));

/** A new data folder and, where one is set, a new PostgreSQL database. Gives the settings that name them. */
export async function createStorage({ postgresUrl = POSTGRES_URL } = {}) {
  const dataDir = await temporaryFolder();
  const database = postgresUrl ? await createPostgresDatabase(postgresUrl) : null;
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: database?.url ?? '', PORT: '0', LOG_LEVEL: 'error' },
    async remove() {
      await database?.drop();
      await fs.rm(dataDir, { recursive: true, force: true });
    },
  };
}

/**
 * Starts the real server on a free port with empty storage. `env` adds settings. Due work runs only in `runJobs()` and
 * `advance(ms)`, unless `runJobs` is true. The clock runs, and `advance` and `skip` move it ahead. A test that
 * watches or breaks `app.db` turns `writerThread` off.
 */
export async function startTestServer({ env = {}, runJobs = false, postgresUrl, writerThread } = {}) {
  const storage = await createStorage({ postgresUrl });
  let ahead = 0;
  const now = () => Date.now() + ahead;
  let settings = { ...storage.env, ...env };
  let running = await serve(readConfig(settings), { now, runJobs, writerThread });

  const server = {
    now,
    url: running.url,
    dataDir: settings.DATA_DIR,
    anonymous: createCaller(running.url),
    get app() {
      return running.app;
    },
    get http() {
      return running.http;
    },
    signUp: (fields) => signUpAt(server.url, fields, now),
    runJobs: () => running.app.jobs.runDue(),
    skip: (ms) => (ahead += ms),
    advance(ms) {
      server.skip(ms);
      return server.runJobs();
    },

    /** Stops the server, runs `whileDown(config)`, and starts it again at the same address with any new settings. */
    async restart({ env: changed, whileDown } = {}) {
      await running.close();
      settings = { ...settings, ...changed, PORT: new URL(server.url).port };
      await whileDown?.(readConfig(settings));
      running = await serve(readConfig(settings), { now, runJobs, writerThread });
    },

    /** Signs up a colleague and puts them on a site, without the invitation. */
    async addMember(siteId, { role = 'member', ...fields } = {}) {
      const colleague = await server.signUp(fields);
      const row = { id: randomUUID(), siteId, userId: colleague.user.id, role, createdAt: now() };
      await writeSites(running.app, [siteId], (transaction) => transaction.insert(members, [members.build(row)]));
      return colleague;
    },

    /** The mails written so far with no SMTP server set, oldest first, optionally only those to one address. */
    async mails(to) {
      await server.runJobs();
      const folder = path.join(server.dataDir, 'mail');
      await fs.mkdir(folder, { recursive: true });
      const files = (await fs.readdir(folder)).filter((file) => file.endsWith('.eml')).sort();
      const mails = await Promise.all(
        files.map(async (file) => simpleParser(await fs.readFile(path.join(folder, file)))),
      );
      return mails.filter((mail) => !to || mail.to.text === to);
    },

    async close() {
      await running.close();
      await storage.remove();
    },
  };
  return server;
}
