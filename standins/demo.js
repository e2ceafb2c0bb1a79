import fs from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE } from '../domain/time.js';
import { readConfig } from '../server/config.js';
import { OperatorError } from '../server/errors.js';
import { serve } from '../server/serve.js';
import { temporaryFolder } from '../server/testing/server.js';
import { createSampleFirm, SAMPLE_ACCOUNT, SPARE_SERIAL } from './demo/firm.js';
import { startSensorNetworkStandIn } from './sensorNetwork.js';
import { startWeatherStandIn } from './weather.js';

// Hairline with simulated sensors, network and weather. Of the real settings it reads only where to listen and the
// map's token, so it cannot touch real data or send real mail.

const DEFAULT_PORT = '4181';
// The sample is set up this long ago, so that one sensor has had time to fall silent.
const HEAD_START = 3 * HOUR;
// Far faster than any real sensor, so that there is something to watch.
const TICK = 10_000;

const greeting = (url, dataDir) => `
Hairline demo. Its firm, people, sites, readings and weather are all SIMULATED.

  Open      ${url}/app/
  E-mail    ${SAMPLE_ACCOUNT.email}
  Password  ${SAMPLE_ACCOUNT.password}

Sensors report every ${TICK / 1000} seconds. The serial ${SPARE_SERIAL} is free to link.
Data and mail are in ${dataDir}, which is deleted when you stop with Ctrl+C.
`;

async function runDemo(settings, network, isStopped) {
  let behind = HEAD_START;
  const now = () => Date.now() - behind;
  const server = await serve(readConfig(settings), { now });
  try {
    const sensors = await createSampleFirm(server.url, network, now);
    while (behind > 0) {
      behind -= 10 * MINUTE;
      await Promise.all(sensors.map((sensor) => sensor.runUntil(now())));
    }
    console.log(greeting(server.url, settings.DATA_DIR));
    while (!(await isStopped(TICK))) {
      for (const sensor of sensors) sensor.measureAt(now());
      await Promise.all(sensors.map((sensor) => sensor.transmit()));
    }
  } finally {
    await server.close();
  }
}

const stopped = new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, resolve)));
const [network, weather, DATA_DIR] = await Promise.all([
  startSensorNetworkStandIn(),
  startWeatherStandIn(),
  temporaryFolder(),
]);
const { PORT = DEFAULT_PORT, HOST, MAPBOX_TOKEN } = process.env;
const settings = { PORT, HOST, MAPBOX_TOKEN, DATA_DIR, WEATHER_URL: weather.url, LOG_LEVEL: 'error', ...network.env };
try {
  await runDemo(settings, network, (wait) => Promise.race([stopped, sleep(wait, false, { ref: false })]));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
} finally {
  await Promise.all([network.close(), weather.close(), fs.rm(DATA_DIR, { recursive: true })]);
}
