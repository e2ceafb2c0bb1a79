import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { MAX_PHOTO_BYTES } from '../../domain/limits.js';
import { startSensorNetworkStandIn } from '../../standins/sensorNetwork.js';
import { startWeatherStandIn } from '../../standins/weather.js';
import { readConfig } from '../config.js';
import { formOf } from '../testing/client.js';
import { hairline } from '../testing/commands.js';
import { plainJpeg } from '../testing/images.js';
import { CLI, eventually, freePorts, stoppable } from '../testing/process.js';
import { createStorage, startTestServer } from '../testing/server.js';

const projectFile = (name) => fs.readFile(new URL(`../../${name}`, import.meta.url), 'utf8');
const noCaddy = spawnSync('caddy', ['version']).error && 'needs caddy';

async function newSettings(t, options) {
  const storage = await createStorage(options);
  t.after(storage.remove);
  return storage.env;
}

test('a default install passes the check, which says how to turn each service on', async (t) => {
  const { status, stdout } = await hairline(['check'], await newSettings(t));
  assert.equal(status, 0, stdout);
  for (const name of ['PUBLIC_URL', 'SMTP_URL', 'WEATHER_URL', 'SENSOR_NETWORK_URL', 'MAPBOX_TOKEN', 'SIGN_UP']) {
    assert.ok(stdout.includes(name), name);
  }
});

test('the check passes with working services, and names the setting of each that fails, but no secret', async (t) => {
  const onAuth = ({ password }, _session, done) => done(password === 'right' ? null : new Error('No'), { user: 1 });
  const smtp = new SMTPServer({ onAuth, allowInsecureAuth: true, disabledCommands: ['STARTTLS'] });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const [weather, network] = [await startWeatherStandIn(), await startSensorNetworkStandIn()];
  t.after(() => Promise.all([weather.close(), network.close(), smtp.close()]));
  const smtpUrl = (password) => `smtp://ada:${password}@127.0.0.1:${smtp.server.address().port}`;
  const env = {
    ...(await newSettings(t)),
    SMTP_URL: smtpUrl('right'),
    MAIL_FROM: 'hairline@example.org',
    WEATHER_URL: weather.url,
    ...network.env,
  };
  const working = await hairline(['check'], env);
  assert.equal(working.status, 0, working.stdout);
  assert.match(working.stdout, /ok +Mail[^]*ok +Weather[^]*ok +Sensor network/);

  weather.failWith = 500;
  const [closedPort] = await freePorts(1);
  const { status, stdout } = await hairline(['check'], {
    ...env,
    PUBLIC_URL: new URL(weather.url).origin,
    DATABASE_URL: `postgres://ada:mistyped@127.0.0.1:${closedPort}/hairline`,
    DATA_DIR: path.join(CLI, 'data'),
    SMTP_URL: smtpUrl('mistyped'),
    SENSOR_NETWORK_KEY: 'mistyped',
  });
  assert.equal(status, 1);
  assert.match(stdout, /Not working: Address, Database, Photo store, Disk, Mail, Weather, Sensor network\./);
  assert.match(stdout, /PUBLIC_URL[^]*DATABASE_URL[^]*DATA_DIR[^]*password in SMTP_URL[^]*WEATHER_URL[^]*NETWORK_KEY/);
  assert.doesNotMatch(stdout, /mistyped/);
});

test('a start on a disk that takes nothing more says so, with no stack', async (t) => {
  const args = ['-c', 'ulimit -f 8 && exec "$0" "$1" serve', process.execPath, CLI];
  const env = await newSettings(t, { postgresUrl: '' });
  const { status, stderr } = spawnSync('/bin/sh', args, { env, encoding: 'utf8' });
  assert.equal(status, 1);
  assert.match(stderr, /^Cannot open the database.*\n.*disk.*full.*\n$/);
});

test("the documented install lets SQLite's binding be built, and a start without it says how to build it", async (t) => {
  const { allowScripts } = JSON.parse(await projectFile('package.json'));
  assert.ok((await projectFile('docs/hosting.md')).includes(`--global --allow-scripts=${Object.keys(allowScripts)} `));

  const env = await newSettings(t, { postgresUrl: '' });
  const hide = path.join(env.DATA_DIR, 'hideBinding.cjs');
  await fs.writeFile(
    hide,
    `const { dlopen } = process;
    process.dlopen = (module, file) => file.includes('better_sqlite3') ? require('./absent') : dlopen(module, file);`,
  );
  const { stderr } = await hairline(['serve'], { ...env, NODE_OPTIONS: `--require ${hide}` });
  assert.match(stderr, /^Cannot open the database.*\n.*npm rebuild better-sqlite3\n$/);
});

test("the recipe's settings are valid with every line turned on", async () => {
  const config = readConfig(parseEnv((await projectFile('deploy/hairline.env')).replace(/^#(?=[A-Z])/gm, '')));
  assert.ok(config.smtpUrl && config.weather && config.mapboxToken);
  assert.deepEqual([config.trustProxy, config.signUp], [['loopback'], 'invited']);
});

test('Compose fixes the port that Caddy calls, keeps backups in a volume, and builds from the lockfile', async () => {
  const compose = await projectFile('compose.yaml');
  assert.match(compose, /environment:[^]* PORT: (\d+)\n[^]*--to hairline:\1\n/);
  assert.match(compose, /(\w+):\/backups[^]*^volumes:[^]*^ +\1:$/m);
  assert.match(await projectFile('Dockerfile'), /^RUN deploy\/build.sh/m);
  assert.match(await projectFile('deploy/build.sh'), /^npm ci/m);
});

test("live events, the largest photo and the check pass through the recipe's Caddy", { skip: noCaddy }, async (t) => {
  const server = await startTestServer();
  const [port] = await freePorts(1);
  const [url, folder] = [`https://localhost:${port}`, server.dataDir];
  const site = (await projectFile('deploy/Caddyfile')).replace('cracks.example.org', url);
  const options = '{\nadmin off\nskip_install_trust\ndefault_bind 127.0.0.1\nauto_https disable_redirects\n}\n';
  await fs.writeFile(
    path.join(folder, 'Caddyfile'),
    options + site.replace('127.0.0.1:4180', new URL(server.url).host),
  );
  const env = { PATH: process.env.PATH, XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder };
  const stop = stoppable(spawn('caddy', ['run'], { cwd: folder, env, stdio: 'ignore' }));
  t.after(() => stop('SIGKILL').then(server.close));
  const authority = path.join(folder, 'caddy/pki/authorities/local/root.crt');
  const owner = await server.signUp();

  async function call(route, form) {
    const encoded = new Response(form);
    const headers = {
      authorization: `Bearer ${owner.token}`,
      'accept-encoding': 'gzip',
      ...Object.fromEntries(encoded.headers),
    };
    const body = Buffer.from(await encoded.arrayBuffer());
    const request = https.request(url + route, {
      method: form ? 'POST' : 'GET',
      headers,
      ca: await fs.readFile(authority),
    });
    return (await once(request.end(body), 'response'))[0];
  }
  await eventually(() => existsSync(authority) && call('/health').catch(() => false));

  let heard = '';
  const events = (await call('/events')).on('data', (text) => (heard += text));
  const reading = await owner.createReading(await owner.createGauge());
  await eventually(() => heard.includes(reading.siteId));
  events.destroy();
  const file = Buffer.concat([await plainJpeg()], MAX_PHOTO_BYTES);
  assert.equal((await call('/photos', formOf({ readingId: reading.id, file }))).statusCode, 200);

  const settings = { ...(await newSettings(t)), PUBLIC_URL: url };
  assert.match((await hairline(['check'], settings)).stdout, /FAILED +Address[^]*will not trust/);
  const trusted = await hairline(['check'], { ...settings, NODE_EXTRA_CA_CERTS: authority });
  assert.match(trusted.stdout, /ok +Address.*certificate lasts until/);
});
