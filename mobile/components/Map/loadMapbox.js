import { NativeModules } from 'react-native';

/** Importing the library without its native code, as in Expo Go, takes the whole app down. */
export const hasMapbox = () => Boolean(NativeModules.RNMBXModule);

/** Resolves with the `MapSurface` module, ready to draw. */
export async function loadMapbox(token) {
  const surface = require('./MapSurface.js');
  await surface.prepare(token);
  return surface;
}
