export { continueRepublishing as run } from '../services/feed/republish.js';
