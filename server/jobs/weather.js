import { MINUTE } from '../../domain/time.js';

export { fillFromWeather as run } from '../services/conditions/weatherFill.js';

// Three retries, the last an hour after the first try.
export const retryDelays = [5 * MINUTE, 15 * MINUTE, 40 * MINUTE];
export const concurrency = 4;
