import pLimit from 'p-limit';
import sharp from 'sharp';
import { LEVELS } from '../../domain/levels.js';
import { LIGHT } from '../../domain/palette.js';
import { levelMark } from '../summary/levelMark.js';
import { pinKey, placePins } from '../summary/planPins.js';
import { fittedIn, grid, note } from './parts.js';

// The sections that hold pictures: plans and photos.

const LOST = 'This picture’s file is missing from the server.';
const LONGEST_SIDES = { plan: 2000, photo: 800 };

const inTurn = (items, convert) => {
  const limit = pLimit(1);
  return Promise.all(items.map((item) => limit(convert, item)));
};

const sizeOf = (bytes) =>
  sharp(bytes)
    .metadata()
    .then(({ width, height }) => ({ width, height }));

async function printSized({ jpeg, ...picture }, side) {
  if (!jpeg) return picture;
  const size = await sizeOf(jpeg);
  if (Math.max(size.width, size.height) <= side) return { ...picture, ...size, jpeg: Buffer.from(jpeg) };
  const fitted = sharp(jpeg).resize(side, side, { fit: 'inside', withoutEnlargement: true });
  const { data, info } = await fitted.jpeg({ quality: 80 }).toBuffer({ resolveWithObject: true });
  return { ...picture, jpeg: data, width: info.width, height: info.height };
}

/** The contents with every picture no larger than it prints. One is decoded at a time, to bound memory. */
export async function withPrintSizes(contents) {
  sharp.cache(false);
  const logo = contents.letterhead?.logo;
  const withPhotos = async (entry) => ({
    ...entry,
    photos: await inTurn(entry.photos, (photo) => printSized(photo, LONGEST_SIDES.photo)),
  });
  return {
    ...contents,
    logoSize: logo && (await sizeOf(Buffer.from(logo.split(',')[1], 'base64'))),
    entries: await inTurn(contents.entries, withPhotos),
    studs: await inTurn(contents.studs, withPhotos),
    plans: await inTurn(contents.plans, (plan) => printSized(plan, LONGEST_SIDES.plan)),
  };
}

/** Pins are laid out in units of this many points. */
const PIN_SCALE = 0.58;
// Room around the picture for a pin on its very edge.
const PIN_MARGIN = 12;

function pinnedPlan(plan, page) {
  const size = fittedIn(plan, page.width, 0.62 * page.height);
  const box = { width: size.width / PIN_SCALE, height: size.height / PIN_SCALE };
  const placed = placePins(plan.pins, box);
  const [width, height] = [box.width + 2 * PIN_MARGIN, box.height + 2 * PIN_MARGIN];
  const svg =
    `<svg width="${width * PIN_SCALE}" height="${height * PIN_SCALE}" viewBox="${-PIN_MARGIN} ${-PIN_MARGIN} ${width} ${height}">` +
    `<image href="data:image/jpeg;base64,${plan.jpeg.toString('base64')}" width="${box.width}" height="${box.height}"/>` +
    `<rect width="${box.width}" height="${box.height}" fill="none" stroke="${LIGHT.border}"/>` +
    `${placed
      .map((pin) => pin.svg)
      .reverse()
      .join('')}</svg>`;
  const legend = [...new Set(placed.map(({ level }) => level))].flatMap((level) => [
    { svg: levelMark(level, 8.5), width: 8.5 },
    { text: LEVELS[level]?.name ?? 'No limit', width: 'auto', noWrap: true, style: 'note', marginRight: 8 },
  ]);
  return {
    picture: [
      { svg, alignment: 'center', margin: [-PIN_MARGIN * PIN_SCALE, -3] },
      { columns: legend, columnGap: 2.5 },
    ],
    key: pinKey(placed),
  };
}

export const planPictures = ({ plans }, page) =>
  plans.flatMap((plan) => {
    const { picture, key } = plan.jpeg ? pinnedPlan(plan, page) : { picture: [note(LOST)] };
    const whole = { stack: [{ text: plan.name, style: 'subheading' }, ...picture], unbreakable: true };
    return key ? [whole, { ...note(key), marginBottom: 10 }] : [{ ...whole, marginBottom: 10 }];
  });

const PHOTO_GAP = 5;

export function photoPairs({ entries, studs, fewGauges }, { width, dates }) {
  const photographed = [...entries, ...studs].filter(({ photos }) => photos.length > 0);
  return grid(width, fewGauges ? 1 : 2, photographed, ({ gauge, photos }, cellWidth) => {
    const side = (cellWidth - PHOTO_GAP) / 2;
    const captioned = (photo, index) => ({
      width: side,
      stack: [
        photo.jpeg ? { image: photo.jpeg, ...fittedIn(photo, side, 0.72 * side) } : note(LOST),
        note(`${photos.length > 1 ? ['First, ', 'Latest, '][index] : ''}${dates.formatDate(photo.takenAt)}`, 2),
      ],
    });
    return [
      { text: gauge.label, bold: true, fontSize: 8, marginBottom: 1 },
      { columns: photos.map(captioned), columnGap: PHOTO_GAP },
    ];
  });
}
