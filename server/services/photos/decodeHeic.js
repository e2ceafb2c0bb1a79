// A program of its own: `decodeHeic.js FILE CHANNELS SIDE` prints an upright, nearly lossless JPEG that fits in SIDE.
// sharp's own builds cannot decode HEIC. This decoder is WebAssembly, whose memory can be capped, and given back, only
// with its process.
import fs from 'node:fs/promises';
import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';

const [channels, side] = process.argv.slice(3).map(Number);
const images = new libheif.HeifDecoder().decode(await fs.readFile(process.argv[2]));
const { handle } = images.find((image) => libheif.heif_image_handle_is_primary_image(image.handle));
const decoded = await libheif.heif_js_decode_image2(
  handle,
  libheif.heif_colorspace.heif_colorspace_RGB,
  libheif.heif_chroma[channels === 4 ? 'heif_chroma_interleaved_RGBA' : 'heif_chroma_interleaved_RGB'],
);

// The pixels stay in the decoder's memory. Its rows are padded, so they are closed up where they lie.
const [{ data, width, height, stride }] = decoded.channels;
const rowBytes = width * channels;
for (let row = 1; row < height; row++) data.copyWithin(row * rowBytes, row * stride, row * stride + rowBytes);

process.stdout.write(
  await sharp(data.subarray(0, height * rowBytes), { raw: { width, height, channels } })
    .flatten({ background: 'white' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer(),
);
