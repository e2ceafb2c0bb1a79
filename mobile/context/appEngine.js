import 'react-native-get-random-values';
import { fetch } from 'expo/fetch';
import { v7 as newId } from 'uuid';
// Without an extension, so that Metro picks the web twin.
import { DEFAULT_SERVER } from '../api/defaultServer';
import { files } from '../database/files';
import { secret } from '../database/secret';
import { storage } from '../database/storage';
import { createEngine } from '../engine/engine.js';

/** The engine on this device's own storage and network. The screens and the background task share it. */
export const appEngine = createEngine({
  storage,
  files,
  secret,
  network: { fetch: (url, options) => fetch(url, options) },
  clock: { wall: () => Date.now(), monotonic: () => performance.now() },
  // Ids in time order lie together in the server's indexes.
  newId: () => newId(),
  report: (error) => console.warn(error),
  defaultServer: DEFAULT_SERVER,
});
