import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_PHOTO_PIXELS } from '../../../domain/limits.js';
import { tooLarge } from '../../errors.js';
import { MB } from '../../gateways/disk.js';

// Keeps all of a 12-megapixel phone photo, in which a 0.1 mm vernier is legible.
export const LONGEST_SIDE = 4096;
/** The memory that all the photos being decoded may take together. */
export const DECODING_BYTES = 288 * MB;

const MAX_HEIC_PIXELS = 52_000_000;
// Resizing holds about this many rows of the original.
const ROWS_HELD = 1100;
const SAMPLE_BYTES = { uchar: 1, char: 1, ushort: 2, short: 2 };

// JPEG, PNG, GIF, WebP, TIFF in both byte orders, and HEIC or AVIF.
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|II[*+]\0|MM\0[*+]|\0.{3}ftyp)/s;

/** Asked before sharp sees a file, because it would parse all of an SVG drawing just to give its size. */
export async function startsLikePhoto(path) {
  return SIGNATURES.test((await buffer(createReadStream(path, { end: 11 }))).toString('latin1'));
}

/** The bytes that each format's decoder holds for every pixel, as measured. One that works row by row holds none. */
const HELD_PER_PIXEL = {
  jpeg: ({ isProgressive, chromaSubsampling, channels }) =>
    isProgressive ? 2 * ({ '4:2:0': 1.5, '4:2:2': 2 }[chromaSubsampling] ?? channels) : 0,
  png: ({ isProgressive }, pixelBytes) => (isProgressive ? pixelBytes : 0),
  tiff: (_, pixelBytes) => 2 * pixelBytes,
  webp: () => 8,
  gif: () => 5,
  heif: ({ depth }) => 17 * SAMPLE_BYTES[depth],
};

export const isHeic = ({ compression }) => compression === 'hevc';

const tooManyPixels = (kind, pixels, advice = '') =>
  tooLarge(`The ${kind} has more than ${pixels / 1e6} megapixels${advice}`);

/** The share of DECODING_BYTES that a photo needs, from sharp's metadata. Refuses one that could never fit. */
export function bytesToDecode(metadata) {
  const { format, width, height, channels, depth } = metadata;
  const pixels = width * height;
  if (isHeic(metadata)) {
    if (pixels > MAX_HEIC_PIXELS) throw tooManyPixels('HEIC photo', MAX_HEIC_PIXELS, '. Send it as a JPEG.');
    return DECODING_BYTES;
  }
  if (pixels > MAX_PHOTO_PIXELS) throw tooManyPixels('photo', MAX_PHOTO_PIXELS);

  const pixelBytes = channels * (SAMPLE_BYTES[depth] ?? 8);
  const resultPixels = pixels * Math.min(1, LONGEST_SIDE / Math.max(width, height)) ** 2;
  const bytes = Math.ceil(
    pixels * HELD_PER_PIXEL[format](metadata, pixelBytes) + width * pixelBytes * ROWS_HELD + resultPixels * 4,
  );
  if (bytes <= DECODING_BYTES) return bytes;
  throw tooLarge(
    `At ${width} × ${height}, this kind of file is too large to open. ` +
      'Send a smaller one, or a JPEG or PNG that is not progressive or interlaced.',
  );
}
