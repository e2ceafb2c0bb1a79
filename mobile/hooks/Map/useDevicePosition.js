import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { roundedPosition } from '../../utils/coordinates.js';
import { webApp } from '../../utils/webApp.js';

const INSECURE = 'A browser gives your position only to an https:// address. Place it by hand.';
const DENIED = 'Hairline may not use your position. Allow it in the settings, or place it by hand.';
const NO_FIX = 'Your position could not be found. Step outside and try again, or place it by hand.';

// In a browser, expo-location passes these on, and otherwise takes a fix of any age and waits for ever.
const FRESH_FIX = { accuracy: Accuracy.High, maximumAge: 0, timeout: 30_000 };

async function locate() {
  if (!webApp.getState().secure) throw new Error(INSECURE);
  // Not `granted`, which is false in a browser that was allowed but found no position.
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== 'granted') throw new Error(DENIED);
  const { coords } = await getCurrentPositionAsync(FRESH_FIX).catch((cause) => {
    throw new Error(NO_FIX, { cause });
  });
  return { ...roundedPosition(coords.latitude, coords.longitude), accuracy: coords.accuracy };
}

/** `locate()` asks for permission if need be, and resolves with `{lat, lng, accuracy}`, the last in metres. */
export const useDevicePosition = () => locate;
