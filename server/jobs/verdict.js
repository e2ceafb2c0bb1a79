export { storeVerdict as run } from '../services/analysis.js';
