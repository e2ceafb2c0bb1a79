export { purge as run } from '../services/purge/purge.js';
