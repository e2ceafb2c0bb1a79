import { readFact } from '../data/facts.js';

export async function checkHealth(app) {
  await readFact(app.db, 'epoch');
  return { status: 'ok' };
}

export const publicConfig = ({ config }) => ({
  mapboxToken: config.mapboxToken,
  weather: Boolean(config.weather),
  mail: Boolean(config.smtpUrl),
  sensorNetwork: Boolean(config.sensorNetwork),
});
