export { excuseDowntime as onStart, WATCH_EVERY as every, watchSensors as run } from '../services/sensors/watch.js';
