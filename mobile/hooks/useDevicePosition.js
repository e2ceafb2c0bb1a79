import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

const DENIED = 'Hairline may not use your position. Allow it in the settings, or place it by hand.';
const NO_FIX = 'Your position could not be found. Step outside and try again, or place it by hand.';

/** Six decimals are about 10 cm. */
const rounded = (degrees) => Number(degrees.toFixed(6));

async function locate() {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) throw new Error(DENIED);
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High }).catch((cause) => {
    throw new Error(NO_FIX, { cause });
  });
  return { lat: rounded(coords.latitude), lng: rounded(coords.longitude) };
}

/** `locate()` asks for permission if need be, and resolves with `{lat, lng}`. */
export const useDevicePosition = () => locate;
