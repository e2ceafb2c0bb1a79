export { rollUp as run } from '../services/series/rollUp.js';
