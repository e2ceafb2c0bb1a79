import { PROTOCOL } from '../../domain/sync/versions.js';
import { tryWriting } from '../data/health.js';
import { isDiskFull, Refusal } from '../errors.js';
import { freeBytes, RESERVED_BYTES } from '../gateways/disk.js';

const fullDisk = () => new Refusal(503, 'disk_full', 'The disk is full, or nearly so');

async function checkHealth({ db, config, log }) {
  if ((await freeBytes(config.dataDir)) < RESERVED_BYTES) throw fullDisk();
  try {
    await tryWriting(db);
  } catch (error) {
    log.error({ err: error }, 'the database takes no writes');
    throw isDiskFull(error) ? fullDisk() : new Refusal(503, 'unavailable', 'The database takes no writes');
  }
  return { status: 'ok' };
}

/** Anyone may ask, and the check writes, so all who ask while one is under way share its answer. */
export function createHealthCheck(app) {
  let underWay;
  return () => (underWay ??= checkHealth(app).finally(() => (underWay = null)));
}

export const publicConfig = ({ config }) => ({
  protocol: PROTOCOL,
  mapboxToken: config.mapboxToken,
  weather: Boolean(config.weather),
  signUp: config.signUp,
  mail: Boolean(config.smtpUrl),
  sensorNetwork: Boolean(config.sensorNetwork),
});
