import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { checkInstallation } from '../services/installation.js';
import { POSTGRES_URL } from '../testing/databases.js';
import { eventually, freePorts, stoppable } from '../testing/process.js';
import { createStorage, startTestServer, temporaryFolder } from '../testing/server.js';

const PGBOUNCER = '/usr/sbin/pgbouncer';
const noPostgres = !POSTGRES_URL && 'needs TEST_DATABASE_URL';
const noPgBouncer = noPostgres || (!existsSync(PGBOUNCER) && 'needs pgbouncer');

/** PgBouncer before one database, with a self-signed certificate. It serves it as `session` and as `transaction`. */
async function startPgBouncer(databaseUrl) {
  const [folder, [port]] = [await temporaryFolder(), await freePorts(1)];
  const request = 'req -x509 -newkey rsa:2048 -nodes -keyout key -out crt -subj /CN=localhost -days 2';
  execFileSync('openssl', request.split(' '), { cwd: folder, stdio: 'ignore' });
  const url = new URL(databaseUrl);
  const password = url.password && `password=${url.password}`;
  const target = `host=${url.hostname} port=${url.port || 5432} dbname=${url.pathname.slice(1)} user=${url.username}`;
  const settings = [
    '[databases]',
    ...['session', 'transaction'].map((mode) => `${mode} = ${target} ${password} pool_mode=${mode}`),
    ...['[pgbouncer]', 'listen_addr = 127.0.0.1', `listen_port = ${port}`, 'unix_socket_dir =', 'auth_type = any'],
    ...['client_tls_sslmode = require', 'client_tls_key_file = key', 'client_tls_cert_file = crt'],
  ];
  await fs.writeFile(path.join(folder, 'settings.ini'), settings.join('\n'));
  // It refuses to run as root.
  const user = process.getuid() === 0 ? ['-u', 'nobody'] : [];
  execFileSync('chmod', ['-R', 'a+rX', folder]);
  const child = spawn(PGBOUNCER, [...user, 'settings.ini'], { cwd: folder });
  const stop = stoppable(child);
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  await eventually(() => log.includes('process up'));
  return {
    urlOf: (mode, query) => `postgres://hairline@localhost:${port}/${mode}?${query}`,
    trusting: `sslmode=verify-full&sslrootcert=${path.join(folder, 'crt')}`,
    close: () => stop('SIGKILL').then(() => fs.rm(folder, { recursive: true })),
  };
}

test('it works through PgBouncer, and advises on its mode and its certificate', { skip: noPgBouncer }, async (t) => {
  const storage = await createStorage();
  const { urlOf, trusting, close } = await startPgBouncer(storage.env.DATABASE_URL);
  t.after(() => close().then(storage.remove));
  async function check(...address) {
    const findings = await checkInstallation(readConfig({ ...storage.env, DATABASE_URL: urlOf(...address) }));
    return findings.find(({ part }) => part === 'Database');
  }
  assert.match((await check('session', 'sslmode=require')).text, /not trusted[^]*sslrootcert=/);
  assert.equal((await check('session', trusting)).state, 'ok');
  assert.equal((await check('session', 'sslmode=no-verify')).state, 'ok');

  const server = await startTestServer({ postgresUrl: '', env: { DATABASE_URL: urlOf('session', trusting) } });
  try {
    const owner = await server.signUp();
    const gauge = await owner.createGauge();
    await server.restart();
    assert.equal((await owner.createReading(gauge, { value: 1.5 })).value, 1.5);
  } finally {
    await server.close();
  }
  assert.match((await check('transaction', trusting)).text, /pool_mode = session/);
});

test('the planner is held to indexes for a search of readings, and freed after it', { skip: noPostgres }, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const mayScan = async (db, table) => {
    const query = sql`select current_setting('enable_seqscan') as scan, (select id from ${sql.table(table)} limit 1)`;
    return (await query.execute(db)).rows[0].scan;
  };
  await server.app.db.connection().execute(async (db) => {
    assert.deepEqual([await mayScan(db, 'users'), await mayScan(db, 'readings')], ['on', 'off']);
    const undone = db.transaction().execute(async (transaction) => {
      assert.deepEqual([await mayScan(transaction, 'users'), await mayScan(transaction, 'readings')], ['on', 'off']);
      throw new Error('undo');
    });
    await assert.rejects(undone, /undo/);
    assert.deepEqual([await mayScan(db, 'readings'), await mayScan(db, 'users')], ['off', 'on']);
  });
});
