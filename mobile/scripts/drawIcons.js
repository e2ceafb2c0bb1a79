// Draws the app's icons: a crack with a gauge across it. Needs the server's packages, for sharp.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LIGHT } from '../../domain/palette.js';
import { LOGO } from '../styles/logo.js';

const mark = (scale) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="${LOGO.crack}" fill="none" stroke="${LIGHT.onFill}" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="${LOGO.gauge}" fill="${LIGHT.onFill}" fill-rule="evenodd"/>
  </g>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${LIGHT.accentFill}"/>`;

const ICONS = [
  ['assets/icon.png', 1024, ground(0) + mark(1)],
  ['assets/icon-foreground.png', 1024, mark(0.7)],
  ['assets/icon-rounded.png', 512, ground(22) + mark(1)],
  ['public/icon.png', 512, ground(22) + mark(1)],
  // For home screens, which cut their own shape out of it.
  ['public/icon-full.png', 512, ground(0) + mark(0.85)],
];

for (const [file, size, body] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${body}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../${file}`, import.meta.url)));
}
