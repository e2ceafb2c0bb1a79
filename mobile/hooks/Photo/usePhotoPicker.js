import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { exifTime } from '../../../domain/photos.js';
import { MINUTE, toIso, toMs } from '../../../domain/time.js';
import { downsizePhoto } from '../../utils/downsizePhoto.js';
import { readExif } from '../../utils/readExif.js';

/** Read before downsizing, which drops the EXIF. A time with no offset is taken to be in this device's zone. */
async function dateInFile(asset) {
  const time = exifTime(await readExif(asset), { now: Date.now(), fromWallClock: Date.parse });
  return time === null ? {} : { takenAt: toIso(time), fromExif: true };
}

async function prepare({ canceled, assets }, limit) {
  if (canceled) return [];
  if (assets.length > limit) throw new Error(`There is room for ${limit} more. Choose again.`);
  const photos = [];
  // One at a time: several decoded camera frames would not fit in a small phone's memory.
  for (const asset of assets) photos.push({ ...(await dateInFile(asset)), ...(await downsizePhoto(asset.uri)) });
  return photos;
}

const picker = {
  prepare,
  async take() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new Error('Hairline may not use the camera. Allow it in the settings, or choose a photo.');
    const opened = Date.now();
    const photos = await prepare(await launchCameraAsync({ mediaTypes: 'images' }), 1);
    // A desktop browser has no camera to open, and takes a file of any age.
    const isOlder = ({ takenAt }) => toMs(takenAt) < opened - MINUTE;
    return photos.map((photo) => (isOlder(photo) ? photo : { uri: photo.uri, takenAt: toIso(Date.now()) }));
  },
  async choose(limit) {
    const options = { mediaTypes: 'images', exif: true, allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return prepare(await launchImageLibraryAsync(options), limit);
  },
};

/**
 * `take()` and `choose(limit)` resolve with upright, downsized JPEGs as `[{uri, takenAt?, fromExif?}]`: none if the user
 * backed out. A time that is not `fromExif` is by this device's clock, and is corrected when it is sent.
 */
export const usePhotoPicker = () => picker;
