import { appEngine } from './appEngine.js';
import { syncHeadless } from '../engine/sync/headless.js';

/** For a background task: one sync, with or without the screens. */
export const syncInBackground = () => syncHeadless(appEngine);
