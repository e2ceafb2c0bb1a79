export { continueResettling as run } from '../services/sensors/resettle.js';
