import sharp from 'sharp';
import { seededRandom } from '../random.js';

// Drawn without text, since the machine may have no fonts.

export const SHEET = { width: 1400, height: 620 };

const INK = '#46525f';
const rect = (x, y, width, height, fill = 'none') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const path = (d, more = 'fill="none"') => `<path d="${d}" ${more}/>`;
const each = (items, draw) => items.map(draw).join('');

const sash = (x, y) =>
  rect(x - 8, y - 14, 106, 14, '#efe9df') +
  rect(x, y, 90, 116, '#e4eef7') +
  path(`M${x + 45} ${y}v116M${x} ${y + 58}h90`) +
  rect(x - 6, y + 116, 102, 8, '#efe9df');

const door = (x) => path(`M${x} 570v-150a42 42 0 0 1 84 0v150z`, 'fill="#cfd9e3"') + path(`M${x} 424h84`);

const terrace =
  each([130, 620, 1190], (x) => rect(x, 22, 80, 90, 'url(#brick)')) +
  path('M70 150l60-80h1140l60 80z', 'fill="#c9d0d8"') +
  rect(90, 150, 1220, 420, 'url(#brick)') +
  each([160, 350, 540, 770, 960, 1150], (x) => sash(x, 200)) +
  each([160, 350, 960, 1150], (x) => sash(x, 395)) +
  each([543, 773], door) +
  path('M700 150v420', 'stroke-dasharray="10 8"') +
  path('M20 570h1360', 'stroke-width="5"');

const floorPlan =
  rect(1010, 70, 340, 480, 'url(#dig)') +
  rect(70, 70, 920, 480, '#fafbfc') +
  path('M70 70h920v480H70v-60M70 400V70', 'fill="none" stroke-width="16" stroke-linecap="square"') +
  path('M400 70v300M700 70v300M70 370h200m80 0h220m80 0h200m80 0h60', 'stroke-width="8"') +
  each([0, 1, 2, 3, 4, 5, 6, 7, 8], (step) => rect(380 + 28 * step, 465, 28, 77)) +
  each([170, 490, 780], (x) => rect(x, 62, 120, 16, '#e4eef7'));

const lancet = (x, y, height, fill = '#e4eef7') =>
  path(`M${x} ${y}v${-height}q0-34 30-52q30 18 30 52v${height}z`, `fill="${fill}"`) +
  path(`M${x + 30} ${y}v${-height - 52}`);

const church =
  path('M460 350V250h760l50 100z', 'fill="#c9d0d8"') +
  rect(460, 350, 790, 230, 'url(#stone)') +
  path(`M220 580V30${'h34v22h17v-22'.repeat(4)}h36V580z`, 'fill="url(#stone)"') +
  path('M220 400l-50 70v110h50zM212 210h256M212 370h256', 'fill="url(#stone)"') +
  lancet(310, 185, 50) +
  lancet(310, 580, 80, '#cfd9e3') +
  each([560, 740, 920, 1100], (x) => lancet(x, 520, 80)) +
  path('M20 580h1360', 'stroke-width="5"');

export const DRAWINGS = { terrace, floorPlan, church };

const courses = (id, [width, height], fill, joint) =>
  `<pattern id="${id}" width="${width}" height="${2 * height}" patternUnits="userSpaceOnUse">
    <path d="M0 0h${width}v${2 * height}H0z" fill="${fill}"/>
    <path d="M0 .5h${width}M0 ${height}h${width}M.5 0v${height}M${width / 2} ${height}v${height}" stroke="${joint}"/></pattern>`;

const PATTERNS =
  courses('brick', [30, 11], '#f3e3d3', '#e2cbb5') +
  courses('stone', [54, 24], '#efebe0', '#d8d1bf') +
  '<pattern id="dig" width="18" height="18" patternUnits="userSpaceOnUse"><path d="M0 18L18 0" stroke="#c9b79c"/></pattern>';

function crackThrough([x, y]) {
  const random = seededRandom(`${x} ${y}`);
  const lean = random.pick([-1, 1]);
  const steps = (way) =>
    each([1, 2, 3, 4], () => `l${way * lean * random.between(2, 13)} ${way * 3}v${way * random.between(6, 14)}`);
  return path(`M${x} ${y}${steps(1)}M${x} ${y}${steps(-1)}`, 'fill="none" stroke="#7a3b2e" stroke-width="2.5"');
}

const png = ({ width, height }, content) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`))
    .png()
    .toBuffer();

/** One of `DRAWINGS` as a PNG, with a crack through each of these `[x, y]`. */
export const drawPlan = (drawing, spots) =>
  png(
    SHEET,
    `<defs>${PATTERNS}</defs>${rect(0, 0, SHEET.width, SHEET.height, '#fff')}
    <g stroke="${INK}" stroke-width="2">${drawing}${each(spots, crackThrough)}</g>`,
  );

export const drawLogo = () =>
  png(
    { width: 200, height: 200 },
    path('M10 20h180v36H10zM38 66h30v80H38zM132 66h30v80h-30zM22 156h156v24H22z', 'fill="#1f4e79"'),
  );
