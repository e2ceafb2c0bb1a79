import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { badInput, Refusal } from '../../errors.js';
import { createFairQueue } from '../../fairQueue.js';
import { MB } from '../../gateways/disk.js';
import { bytesToDecode, DECODING_BYTES, isHeic, LONGEST_SIDE, startsLikePhoto } from './formats.js';

const THUMBNAIL_SIDE = 320;
const TIME_LIMIT_SECONDS = 120;
const HEIC_DECODER = fileURLToPath(new URL('./decodeHeic.js', import.meta.url));
// In pages of 64 kB: enough for 50 megapixels of 10 bits. It holds even for a file whose header understates its size.
const HEIC_MEMORY_CAP = `--wasm-max-mem-pages=${(576 * MB) / 65_536}`;

// Node has four threads for sharp, files and passwords. Photos take three at most: one for headers, and two to decode.
const headerInTurn = createFairQueue({ capacity: 1 });
const decodeInTurn = createFairQueue({ capacity: DECODING_BYTES });
const LEAST_WEIGHT = DECODING_BYTES / 3 + 1;
// Besides its pixels, a photo takes about this many times its file's size, as read and as encoded again.
const FILE_COPIES = 5;

async function heicAsJpeg(path, { hasAlpha }) {
  const args = [HEIC_MEMORY_CAP, HEIC_DECODER, path, hasAlpha ? 4 : 3, LONGEST_SIDE];
  const options = { encoding: 'buffer', maxBuffer: 100 * MB, timeout: TIME_LIMIT_SECONDS * 1000 };
  return (await promisify(execFile)(process.execPath, args, options)).stdout;
}

async function decode({ path, size = 0, sender }, convert, sharp) {
  if (!(await startsLikePhoto(path))) throw new Error('not a photo format');
  const metadata = await headerInTurn({ sender }, () => sharp(path, { limitInputPixels: false }).metadata());
  const bytes = Math.min(bytesToDecode(metadata) + FILE_COPIES * size, DECODING_BYTES);
  return decodeInTurn({ sender, weight: Math.max(bytes, LEAST_WEIGHT) }, async () => {
    const input = isHeic(metadata) ? await heicAsJpeg(path, metadata) : path;
    const source = sharp(input, { autoOrient: true, failOn: 'truncated' }).timeout({ seconds: TIME_LIMIT_SECONDS });
    return convert(source, sharp);
  });
}

/** Checks a spooled upload, whose type is taken from its bytes, and hands it upright to `convert(source, sharp)`. */
export async function decodePhoto(app, file, convert) {
  // Loaded on first use, to keep an idle server small.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Each further thread would hold rows of its own.
  sharp.concurrency(1);
  try {
    return await decode(file, convert, sharp);
  } catch (error) {
    // A phone gives up on a refused photo, so the server's own troubles must not pass for a damaged file.
    const stoppedFromOutside = error.signal && !error.killed;
    if (error instanceof Refusal || error.syscall || stoppedFromOutside) throw error;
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
export const normalisePhoto = (app, file) => decodePhoto(app, file, toJpegs);
