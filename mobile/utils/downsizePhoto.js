import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// A 140 mm gauge across the frame gets 18 pixels a millimetre, so a 0.1 mm step of its vernier still shows.
const LONG_SIDE = 2560;
const QUALITY = 0.85;

/** Any picture that the device can open, HEIC included, as an upright JPEG of a size worth uploading. */
export async function downsizePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync().catch((cause) => {
    throw new Error('This file cannot be opened as a photo. Try a JPEG or a PNG.', { cause });
  });
  if (Math.max(image.width, image.height) > LONG_SIDE) {
    const size = image.width > image.height ? { width: LONG_SIDE } : { height: LONG_SIDE };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  image.release();
  context.release();
  return { uri: saved.uri };
}
