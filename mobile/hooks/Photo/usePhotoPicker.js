import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { downsizePhoto } from '../../utils/downsizePhoto.js';

async function prepare({ canceled, assets }, limit) {
  if (canceled) return [];
  if (assets.length > limit) throw new Error(`There is room for ${limit} more. Choose again.`);
  const photos = [];
  // One at a time: several decoded camera frames would not fit in a small phone's memory.
  for (const { uri } of assets) photos.push(await downsizePhoto(uri));
  return photos;
}

const picker = {
  async take() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new Error('Hairline may not use the camera. Allow it in the settings, or choose a photo.');
    return prepare(await launchCameraAsync({ mediaTypes: 'images' }), 1);
  },
  async choose(limit) {
    const options = { mediaTypes: 'images', allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return prepare(await launchImageLibraryAsync(options), limit);
  },
};

/** `take()` and `choose(limit)` resolve with upright, downsized JPEGs as `[{uri}]`: none if the user backed out. */
export const usePhotoPicker = () => picker;
