import { shorten } from '../../domain/exportFiles.js';
import { levelRank } from '../../domain/levels.js';

const RADIUS = 10;
export const TAG_FONT_SIZE = 11;
const TAG_HEIGHT = 15;
const LONGEST_TAG = 22;

const WIDE_LETTER = /[MWmw…\u2e80-\u{10ffff}]/u;
const letterWidth = (letter) => (WIDE_LETTER.test(letter) ? TAG_FONT_SIZE : /\p{Lu}/u.test(letter) ? 7.8 : 6.2);
const widthOf = (text) => [...text].reduce((sum, letter) => sum + letterWidth(letter), 8);
const overlap = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

const clamp = (value, high) => Math.max(0, Math.min(value, high));

/** Where a tag may stand in a box, best first: under its pin as on the map, then beside and above it, then at its corners. */
function placesFor({ x, y }, text, box) {
  const size = { text, width: widthOf(text), height: TAG_HEIGHT };
  const gap = RADIUS + 1;
  const [before, centred, after] = [x - gap - size.width, x - size.width / 2, x + gap];
  const [above, level, below] = [y - gap - TAG_HEIGHT, y - TAG_HEIGHT / 2, y + gap];
  const at = (left, top) => ({
    ...size,
    left: clamp(left, box.width - size.width),
    top: clamp(top, box.height - TAG_HEIGHT),
  });
  const corners = [x - RADIUS, x + RADIUS - size.width].flatMap((left) => [at(left, below), at(left, above)]);
  return [at(centred, below), at(after, level), at(before, level), at(centred, above), ...corners];
}

function withTags(pins, box, textOf) {
  const taken = pins.map(({ x, y }) => ({ left: x - RADIUS, top: y - RADIUS, width: 2 * RADIUS, height: 2 * RADIUS }));
  const roomFor = (pin, text) =>
    placesFor(pin, text, box).find((place) => !taken.some((other) => overlap(place, other)));
  let numbered = 0;
  return pins.map((pin) => {
    const named = roomFor(pin, shorten(textOf(pin).replace(/\s+/g, ' '), LONGEST_TAG));
    const tag = named ?? roomFor(pin, `#${numbered + 1}`);
    if (tag) taken.push(tag);
    return { ...pin, tag, named: Boolean(named), number: tag && !named ? ++numbered : null };
  });
}

const codeOf = ({ label }) => /^\S*\d\S*/.exec(label)?.[0] ?? label;

/**
 * A plan's pins in a box, worst first, each with its `tag`, as `{text, left, top, width, height}`. No tag covers a pin or another tag. On a crowded
 * plan "C10 parapet" becomes "C10", if such codes tell the pins apart. A pin with no room even so gets a `number`,
 * or nothing, and is named by `pinKey`.
 */
export function placePins(pins, box) {
  const placed = pins
    .map((pin) => ({ ...pin, x: Math.round(pin.x * box.width), y: Math.round(pin.y * box.height) }))
    .sort((a, b) => levelRank(a.level) - levelRank(b.level) || a.x - b.x);
  const inFull = withTags(placed, box, ({ label }) => label);
  const isShortened = inFull.some(({ named }) => !named) && new Set(placed.map(codeOf)).size === placed.length;
  return isShortened ? withTags(placed, box, codeOf) : inFull;
}

/** What to write under a plan about the pins that have no label on it, or null. */
export function pinKey(placed) {
  const numbered = placed.filter(({ number }) => number).map(({ number, label }) => `#${number} ${label}`);
  const bare = placed.filter(({ named, number }) => !named && !number).map(({ label }) => label);
  return [...numbered, ...(bare.length > 0 ? [`Too close to label: ${bare.join(', ')}`] : [])].join(' · ') || null;
}
