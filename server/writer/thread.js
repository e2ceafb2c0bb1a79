// The writer thread. It has a database connection of its own, and the part of `app` that transactions need.
// Zod's compiler comes first, as it works only on schemas made after it.
import 'zod/compile';
import { parentPort } from 'node:worker_threads';
import pino from 'pino';
import { openDatabase } from '../data/connection.js';
import { errorAsData } from '../errors.js';
import { createWeatherSource } from '../gateways/weather.js';
import * as useCases from './useCases.js';

// Each call says how far the request thread's clock is from the system's, which a test or the demo may have moved.
let clockAhead = 0;

const app = {
  now: () => Date.now() + clockAhead,
  onCommit: (committed) => parentPort.postMessage({ committed }),
};

const CALLS = {
  ...useCases,
  async open(app, config) {
    app.config = config;
    app.log = pino({ level: config.logLevel });
    app.weather = config.weather ? createWeatherSource(config.weather, app.now) : null;
    app.db = await openDatabase(config, app.log, 'untouched');
  },
  close: ({ db }) => db?.destroy(),
};

parentPort.on('message', async (call) => {
  const { id, name, args } = call;
  ({ clockAhead } = call);
  try {
    parentPort.postMessage({ id, result: await CALLS[name](app, ...args) });
  } catch (error) {
    parentPort.postMessage({ id, error: errorAsData(error) });
  }
});
