import pLimit from 'p-limit';
import sharp from 'sharp';
import { LEVELS } from '../../domain/levels.js';
import { LIGHT } from '../../domain/palette.js';
import { markPaths } from '../summary/levelMark.js';
import { pinKey, placePins, TAG_FONT_SIZE } from '../summary/planPins.js';
import { drawing } from './drawing.js';
import { fittedIn, grid, mark, note } from './parts.js';

// The sections that hold pictures: plans and photos.

const LOST = 'This picture’s file is missing from the server.';
const LONGEST_SIDES = { plan: 1800, photo: 800 };

const inTurn = (items, convert) => {
  const limit = pLimit(1);
  return Promise.all(items.map((item) => limit(convert, item)));
};

const sizeOf = (bytes) =>
  sharp(bytes)
    .metadata()
    .then(({ width, height }) => ({ width, height }));

async function printSized(picture, side) {
  if (!picture.jpeg) return picture;
  const fitted = sharp(picture.jpeg).resize(side, side, { fit: 'inside', withoutEnlargement: true });
  return { ...picture, jpeg: await fitted.jpeg({ quality: 80, optimiseCoding: false }).toBuffer() };
}

/** The contents with every picture no larger than it prints. One is decoded at a time, to bound memory. */
export async function withPrintSizes(contents) {
  sharp.cache(false);
  sharp.concurrency(1);
  const logo = contents.letterhead?.logo;
  // With many gauges, the photos are thumbnails already.
  const withPhotos = async (entry) =>
    contents.fewGauges
      ? { ...entry, photos: await inTurn(entry.photos, (photo) => printSized(photo, LONGEST_SIDES.photo)) }
      : entry;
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

function drawPin(pen, { x, y, level, tag }) {
  pen.moveBy(x, y);
  markPaths(level).forEach(pen.path);
  pen.moveBy(-x, -y);
  if (!tag) return;
  const { text, left, top, width, height } = tag;
  pen.path({
    d: `M${left + 2} ${top + 2}h${width - 4}v${height - 4}h${4 - width}Z`,
    fill: LIGHT.ink,
    stroke: LIGHT.ink,
    width: 4,
  });
  pen.text({
    text,
    x: left + width / 2,
    y: top + 1.05 * TAG_FONT_SIZE,
    size: TAG_FONT_SIZE,
    anchor: 'middle',
    color: LIGHT.onFill,
  });
}

function pinnedPlan(plan, page) {
  const size = fittedIn(plan, page.width, 0.62 * page.height);
  const box = { width: size.width / PIN_SCALE, height: size.height / PIN_SCALE };
  const placed = placePins(plan.pins, box);
  const picture = drawing({ ...size, scale: PIN_SCALE }, (pen) => {
    pen.image(plan.jpeg, box);
    pen.path({ d: `M0 0H${box.width}V${box.height}H0Z`, stroke: LIGHT.border });
    for (const pin of placed.toReversed()) drawPin(pen, pin);
  });
  const legend = [...new Set(placed.map(({ level }) => level))].flatMap((level) => [
    mark(level, 8.5),
    { text: LEVELS[level]?.name ?? 'No limit', width: 'auto', noWrap: true, style: 'note', marginRight: 8 },
  ]);
  return {
    picture: [
      { ...picture, margin: [(page.width - size.width) / 2, 5, 0, 5] },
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

const photoOfSize = ({ jpeg }, size) => drawing(size, (pen) => pen.image(jpeg, size));

export function photoPairs({ entries, studs, fewGauges }, { width, dates }) {
  const photographed = [...entries, ...studs].filter(({ photos }) => photos.length > 0);
  return grid(width, fewGauges ? 1 : 2, photographed, ({ gauge, photos }, cellWidth) => {
    const side = (cellWidth - PHOTO_GAP) / 2;
    const captioned = (photo, index) => ({
      width: side,
      stack: [
        photo.jpeg ? photoOfSize(photo, fittedIn(photo, side, 0.9 * side)) : note(LOST),
        note(`${photos.length > 1 ? ['First, ', 'Latest, '][index] : ''}${dates.formatDate(photo.takenAt)}`, 2),
      ],
    });
    return [
      { text: gauge.label, bold: true, fontSize: 8, marginBottom: 1 },
      { columns: photos.map(captioned), columnGap: PHOTO_GAP },
    ];
  });
}
