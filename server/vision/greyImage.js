const LONGEST_SIDE = 3072;
const SHORTEST_LEVEL = 100;

/** Decodes an upright sharp image to what the reader takes: `{data, width, height}`, a byte a pixel. */
export async function toGreyImage(source) {
  const { data, info } = await source
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** The image, then levels that each have half the size of the one before. */
export function pyramidOf(image) {
  const levels = [image];
  while (Math.min(levels.at(-1).width, levels.at(-1).height) >= 2 * SHORTEST_LEVEL) levels.push(halve(levels.at(-1)));
  return levels;
}

function halve(image) {
  const { data: source, width: stride } = image;
  const width = image.width >> 1;
  const height = image.height >> 1;
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0, at = 2 * y * stride; x < width; x++, at += 2) {
      data[y * width + x] = (source[at] + source[at + 1] + source[at + stride] + source[at + stride + 1] + 2) >> 2;
    }
  }
  return { data, width, height };
}

/** Brightness between pixels, whose centres are at halves. Outside the picture it repeats the border. */
export function brightnessAt({ data, width, height }, x, y) {
  const column = Math.min(Math.max(x - 0.5, 0), width - 1.001);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1.001);
  const right = column - (column | 0);
  const down = row - (row | 0);
  const at = (row | 0) * width + (column | 0);
  const upper = data[at] + (data[at + 1] - data[at]) * right;
  const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * right;
  return upper + (lower - upper) * down;
}
