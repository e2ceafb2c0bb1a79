import sharp from 'sharp';
import { SHEET } from './artwork.js';

const OVERSAMPLING = 2;
const TEXTURE_SIDE = 256;
/** The focal length, in widths of the picture. */
const LENS = 0.8;

/**
 * Photographs SVG artwork with a pinhole camera, and gives a JPEG. `flat` lies on the wall, and `raised` stands
 * `scene.sliderHeight` above it. Lengths on the wall are millimetres.
 */
export async function photograph({ flat, raised }, scene, random) {
  const { width, height, wall, exposure, noise } = scene;
  const [lower, upper] = await Promise.all(
    [flat, raised].map((svg) => rasterise(svg, OVERSAMPLING * scene.pixelsPerMm)),
  );
  const texture = Float32Array.from({ length: TEXTURE_SIDE ** 2 }, () => random.next() - 0.5);
  const toWall = camera(scene);
  const pixels = new Uint8ClampedArray(width * height * 3);
  const lens = lensOf(scene);
  const rise = scene.sliderHeight / lens.height;
  const [ink, upperInk] = [new Float32Array(4), new Float32Array(4)];
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const [x, y] = toWall(column - width / 2, row - height / 2);
      const grain = 1 + scene.roughness * (grainAt(texture, x / 9, y / 9) + grainAt(texture, x * 2, y * 2));
      const light = exposure * shadeAt(scene.shadow, x, y);
      const glare = glareAt(scene.glare, x, y);
      sampleSheet(lower, x, y, ink);
      sampleSheet(upper, x + rise * (lens.x - x), y + rise * (lens.y - y), upperInk);
      for (let channel = 0; channel < 3; channel++) {
        const below = ink[channel] + (1 - ink[3] / 255) * wall[channel] * grain;
        const lit = light * (upperInk[channel] + (1 - upperInk[3] / 255) * below);
        pixels[at++] = lit + (255 - lit) * glare;
      }
    }
  }
  const raw = { width, height, channels: 3 };
  const blurred = await sharp(pixels, { raw }).blur({ sigma: scene.blur, minAmplitude: 0.01 }).raw().toBuffer();
  for (let at = 0; at < pixels.length; at += 3) {
    const speckle = 2 * noise * (random.next() + random.next() + random.next() - 1.5);
    for (let channel = 0; channel < 3; channel++) pixels[at + channel] = blurred[at + channel] + speckle;
  }
  return sharp(pixels, { raw }).flop(scene.mirrored).jpeg({ quality: scene.quality }).toBuffer();
}

async function rasterise(svg, scale) {
  const { left, top } = SHEET;
  const [width, height] = [Math.round(SHEET.width * scale), Math.round(SHEET.height * scale)];
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <g transform="scale(${scale}) translate(${-left} ${-top})">${svg}</g></svg>`;
  return { data: await sharp(Buffer.from(page)).ensureAlpha().raw().toBuffer(), width, height, scale };
}

/** The point of the wall that the lens is over, and its `height` above it. */
function lensOf({ width, lens = LENS, pixelsPerMm, tilt, tiltAxis, aim }) {
  const distance = (lens * width) / pixelsPerMm;
  const aside = distance * Math.sin(tilt);
  return {
    x: aim.x + aside * Math.sin(tiltAxis),
    y: aim.y - aside * Math.cos(tiltAxis),
    height: distance * Math.cos(tilt),
  };
}

/** From a pixel, counted from the middle of the picture, to the point of the wall that it sees. */
function camera({ width, lens = LENS, pixelsPerMm, roll, tilt, tiltAxis, aim }) {
  const focal = lens * width;
  const [cosIn, sinIn] = [Math.cos(roll + tiltAxis), Math.sin(roll + tiltAxis)];
  const [cosOut, sinOut] = [Math.cos(tiltAxis), Math.sin(tiltAxis)];
  const [cosTilt, tanTilt] = [Math.cos(tilt), Math.tan(tilt)];
  return (column, row) => {
    const along = cosIn * column + sinIn * row;
    const across = cosIn * row - sinIn * column;
    const scale = pixelsPerMm * (1 - (across * tanTilt) / focal);
    const [u, v] = [along / scale, across / scale / cosTilt];
    return [aim.x + cosOut * u - sinOut * v, aim.y + sinOut * u + cosOut * v];
  };
}

/** Writes the sheet's colour at a point into `ink`, premultiplied by its alpha. */
function sampleSheet({ data, width, height, scale }, x, y, ink) {
  ink.fill(0);
  const column = (x - SHEET.left) * scale - 0.5;
  const row = (y - SHEET.top) * scale - 0.5;
  if (!(column >= 0 && row >= 0 && column < width - 1 && row < height - 1)) return;
  for (let corner = 0; corner < 4; corner++) {
    const at = 4 * (((row | 0) + (corner >> 1)) * width + (column | 0) + (corner & 1));
    const weight = (corner & 1 ? column % 1 : 1 - (column % 1)) * (corner >> 1 ? row % 1 : 1 - (row % 1));
    for (let channel = 0; channel < 3; channel++) ink[channel] += (weight * data[at + channel] * data[at + 3]) / 255;
    ink[3] += weight * data[at + 3];
  }
}

function grainAt(texture, x, y) {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const at = (right, down) => texture[((row + down) & 255) * TEXTURE_SIDE + ((column + right) & 255)];
  const upper = at(0, 0) + (at(1, 0) - at(0, 0)) * (x - column);
  const lower = at(0, 1) + (at(1, 1) - at(0, 1)) * (x - column);
  return upper + (lower - upper) * (y - row);
}

function shadeAt(shadow, x, y) {
  if (!shadow) return 1;
  const inside = ((x - shadow.x) * shadow.cos + (y - shadow.y) * shadow.sin) / shadow.softness;
  return 1 - shadow.depth * Math.min(1, Math.max(0, inside + 0.5));
}

function glareAt(glare, x, y) {
  if (!glare) return 0;
  return Math.min(1, glare.strength * Math.exp(-((x - glare.x) ** 2 + (y - glare.y) ** 2) / (2 * glare.radius ** 2)));
}
