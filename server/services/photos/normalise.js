import pLimit from 'p-limit';
import { MAX_PHOTO_PIXELS } from '../../../domain/limits.js';
import { badInput, Refusal, tooLarge } from '../../errors.js';

// Keeps all of a 12-megapixel phone photo, in which a 0.1 mm vernier is legible.
const LONGEST_SIDE = 4096;
const THUMBNAIL_SIDE = 320;
const FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'tiff', 'gif']);

// Decoding takes far more memory than the file, so few photos are decoded at once.
const inTurn = pLimit(2);

async function openPhoto(app, bytes) {
  // Loaded on first use, to keep an idle server small.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const { format, compression, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!FORMATS.has(format)) throw new Error(`${format} is not a photo format`);
  if (width * height > MAX_PHOTO_PIXELS) throw tooLarge(`The photo has more than ${MAX_PHOTO_PIXELS / 1e6} megapixels`);

  if (compression !== 'hevc') return { sharp, source: sharp(bytes, { autoOrient: true, failOn: 'truncated' }) };
  const { data, ...size } = await app.workers.run(new URL('./decodeHeic.js', import.meta.url), 'decodeHeic', bytes);
  return { sharp, source: sharp(data, { raw: { ...size, channels: 4 } }) };
}

/** Checks an uploaded image, whose type is taken from its bytes, and hands it upright to `convert(source, sharp)`. */
export async function decodePhoto(app, bytes, convert) {
  try {
    return await inTurn(async () => {
      const { sharp, source } = await openPhoto(app, bytes);
      return convert(source, sharp);
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    app.log.debug({ err: error }, 'a photo could not be decoded');
    throw badInput('This file is not a photo, or is damaged or cut short. Send a JPEG, PNG, WebP or HEIC.');
  }
}

async function toJpegs(source, sharp) {
  const fitted = (image, side, quality) =>
    image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality, optimiseCoding: false });
  const { data: full, info } = await fitted(source.flatten({ background: 'white' }), LONGEST_SIDE, 88).toBuffer({
    resolveWithObject: true,
  });
  const thumb = await fitted(sharp(full), THUMBNAIL_SIDE, 75).toBuffer();
  return { full, thumb, width: info.width, height: info.height };
}

/** Turns an uploaded image into an upright JPEG and its thumbnail, with no metadata. */
export const normalisePhoto = (app, bytes) => decodePhoto(app, bytes, toJpegs);
