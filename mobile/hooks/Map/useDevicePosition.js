import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { roundedPosition } from '../../utils/coordinates.js';

const DENIED = 'Hairline may not use your position. Allow it in the settings, or place it by hand.';
const NO_FIX = 'Your position could not be found. Step outside and try again, or place it by hand.';

async function locate() {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new Error(DENIED);
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High }).catch((cause) => {
    throw new Error(NO_FIX, { cause });
  });
  return roundedPosition(coords.latitude, coords.longitude);
}

/** `locate()` asks for permission if need be, and resolves with `{lat, lng}`. */
export const useDevicePosition = () => locate;
