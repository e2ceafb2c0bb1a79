import { randomUUID } from 'node:crypto';
import { HOUR, toIso, YEAR } from '../../domain/time.js';
import { hasDatabase, withDatabase } from '../data/connection.js';
import { tryWriting } from '../data/health.js';
import { notificationsArrive } from '../data/notifications.js';
import { isCertificateError, OperatorError } from '../errors.js';
import { freeBytes, MB, RESERVED_BYTES, withScratchFolder } from '../gateways/disk.js';
import { createMailer } from '../gateways/mail.js';
import { openPhotoStore } from '../gateways/photoStore.js';
import { askForHealth } from '../gateways/publicAddress.js';
import { lookUpDevice } from '../gateways/sensorNetwork.js';
import { createWeatherSource } from '../gateways/weather.js';

const GREENWICH = { lat: 51.48, lng: 0 };

const [ok, off, failed] = ['ok', 'off', 'failed'].map((state) => (...lines) => ({ state, text: lines.join('\n') }));

const NEEDS_HTTPS = 'Without HTTPS, passwords travel in the clear, and a phone gets no camera or offline start.';

async function checkAddress({ publicUrl }) {
  if (!publicUrl) return off(NEEDS_HTTPS, 'Put a proxy such as Caddy in front, and set PUBLIC_URL=https://YOUR-NAME');
  const { status, body, certificateEnd } = await askForHealth(publicUrl);
  if (body?.status !== 'ok')
    throw new Error(`${publicUrl} answered ${status}: ${body?.error?.message ?? 'not Hairline'}`);
  if (certificateEnd) return ok(`${publicUrl} answers. Its TLS certificate lasts until ${toIso(certificateEnd)}.`);
  return off(`${publicUrl} answers, but with no TLS. Put a proxy in front, and set an https PUBLIC_URL.`, NEEDS_HTTPS);
}

async function checkDatabase(config) {
  if (!hasDatabase(config)) return ok(`SQLite. None is in ${config.dataDir} yet: the first start makes it.`);
  return withDatabase(config, 'untouched', async (db) => {
    await tryWriting(db);
    if (!config.databaseUrl) return ok(`SQLite, in ${config.dataDir}.`);
    if (await notificationsArrive(db, config.databaseUrl)) return ok('PostgreSQL.');
    return failed(
      'Live events do not pass through DATABASE_URL. If it names PgBouncer, set pool_mode = session there.',
    );
  });
}

async function checkPhotoStore(config) {
  const store = await openPhotoStore(config);
  const key = `${randomUUID()}.check`;
  await store.put(key, Buffer.from(key));
  const stored = await store.get(key).finally(() => store.remove(key));
  if (String(stored) !== key) throw new Error('A file did not read back as it was written');
  return ok(
    `A file was written, read and removed in ${config.s3 ? `the bucket ${config.s3.bucket}` : config.dataDir}.`,
  );
}

async function checkDisk({ dataDir }) {
  const free = await withScratchFolder(dataDir, freeBytes);
  const text = `${Math.floor(free / MB).toLocaleString('en')} MB are free in ${dataDir}.`;
  if (free >= RESERVED_BYTES) return ok(text);
  return failed(text, `Uploads are refused below ${RESERVED_BYTES / MB} MB. Free some space, or move DATA_DIR.`);
}

async function checkMail(config) {
  if (!config.smtpUrl) {
    return off(
      'No alert, invitation or sign-in link is sent. Set:',
      'SMTP_URL=smtps://USER:PASSWORD@mail.example.org',
      'MAIL_FROM=hairline@example.org',
    );
  }
  await createMailer(config).verify();
  return ok(`${new URL(config.smtpUrl).host} accepts the connection. No mail was sent.`);
}

async function checkWeather({ weather }) {
  if (!weather) {
    return off(
      'Temperatures must be typed. To fill them in from an Open-Meteo server, set:',
      'WEATHER_URL=https://ITS-NAME/v1/forecast',
      'WEATHER_FORMAT=open-meteo',
    );
  }
  const source = createWeatherSource(weather);
  const { tempC } = await source.lookUp(GREENWICH, Date.now() - HOUR);
  return source.lookUp(GREENWICH, Date.now() - YEAR).then(
    () => ok(`It gives ${tempC} °C at Greenwich an hour ago, and has last year's weather too.`),
    (error) => failed(`It has today's weather, but not last year's: ${reasonOf(error)}`, 'Set WEATHER_ARCHIVE_URL.'),
  );
}

async function checkSensorNetwork({ sensorNetwork }) {
  if (!sensorNetwork) {
    return off('Sensors post with their own keys. For subscriptions, set SENSOR_NETWORK_URL and SENSOR_NETWORK_KEY.');
  }
  // No device has this serial, so "not found" is the right answer.
  await lookUpDevice(sensorNetwork, 'hairline-check').catch((error) => {
    if (error.status !== 404) throw error;
  });
  return ok('It answers, and does not refuse the key.');
}

const checkMap = ({ mapboxToken }) =>
  mapboxToken
    ? ok('MAPBOX_TOKEN is set. Only the app calls Mapbox, so open its map to try the token.')
    : off('Sites are shown as a list. For a map, set MAPBOX_TOKEN to a public Mapbox token (pk.…).');

const checkSignUp = ({ signUp }) =>
  ok(signUp === 'open' ? 'Anyone can make an account. To close that, set SIGN_UP=invited.' : 'By invitation only.');

function adviseOnAddress(error) {
  if (isCertificateError(error) || error.code === 'EPROTO') {
    return 'Phones will not trust this address. A proxy gets its certificate once the name in PUBLIC_URL points here,\nwith ports 80 and 443 open. For a private authority, name its file in NODE_EXTRA_CA_CERTS.';
  }
  if (error.syscall === 'getaddrinfo') return "Give the name in PUBLIC_URL a DNS record with this machine's address.";
  return 'Check that Hairline and its proxy are running, that the proxy passes to PORT, and that PUBLIC_URL is right.';
}

function adviseOnMail(error) {
  if (error.code === 'EAUTH') return 'Check the user and password in SMTP_URL. Write @ as %40, : as %3A and # as %23.';
  return 'Check SMTP_URL: smtps:// is for port 465, and smtp:// for port 587. Some hosts block these until you ask.';
}

/** Each part, with its check and the advice for when that throws. */
const PARTS = [
  ['Address', checkAddress, adviseOnAddress],
  ['Database', checkDatabase, () => 'Hairline must be able to write and make tables there, on a disk with room.'],
  ['Photo store', checkPhotoStore, () => 'Hairline must be able to write, read and delete in S3_BUCKET or DATA_DIR.'],
  ['Disk', checkDisk, () => 'Set DATA_DIR to a folder that this user may write in, on a disk with room.'],
  ['Mail', checkMail, adviseOnMail],
  ['Weather', checkWeather, () => 'Check WEATHER_URL, and that WEATHER_FORMAT is the form that it speaks.'],
  ['Sensor network', checkSensorNetwork, () => 'Check SENSOR_NETWORK_URL and SENSOR_NETWORK_KEY.'],
  ['Map', checkMap],
  ['Sign-up', checkSignUp],
];

function reasonOf({ message, code, cause }) {
  const reason = (message || code).trim();
  return cause?.code ? `${reason} (${cause.code})` : reason;
}

/** Tries each part of the installation. Gives `{part, state, text}` for each, where the state is ok, off or failed. */
export function checkInstallation(config) {
  return Promise.all(
    PARTS.map(async ([part, check, advise]) => {
      try {
        return { part, ...(await check(config)) };
      } catch (error) {
        const lines = error instanceof OperatorError ? [error.message] : [reasonOf(error), advise(error)];
        return { part, ...failed(...lines) };
      }
    }),
  );
}
