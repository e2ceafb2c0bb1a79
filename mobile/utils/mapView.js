import { roundedPosition } from './coordinates.js';

// A view is `{lat, lng, zoom}`. Positions are projected as Mapbox does: Web Mercator, with the world 512 points wide
// at zoom 0.

const WORLD_POINTS = 512;
const RADIANS = Math.PI / 180;
const MAX_LATITUDE = 85.051129;

const WHOLE_WORLD = { lat: 25, lng: 0, zoom: 0 };
/** Close enough to tell one building from the next. */
export const STREET_ZOOM = 17;
/** Close enough to tell one wall from the next. */
export const WALL_ZOOM = 20;

/** Room for a pin with its label, which no other pin may take. */
const PIN_ROOM = { x: 96, y: 60 };
/** Keeps the outermost pins clear of the buttons that float over the map. */
const MARGIN = 104;

function project({ lat, lng }) {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS;
  return { x: lng / 360, y: Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

/** How many points east and north of the view's centre a position is drawn, taking the shorter way round the world. */
function offsetIn(view, position) {
  const [centre, point] = [view, position].map(project);
  const scale = WORLD_POINTS * 2 ** view.zoom;
  const east = point.x - centre.x;
  return { x: (east - Math.round(east)) * scale, y: (point.y - centre.y) * scale };
}

/** The closest view, up to `maxZoom`, that shows every position in a map of this size. */
export function viewAround(positions, size, maxZoom = STREET_ZOOM) {
  if (positions.length === 0) return WHOLE_WORLD;
  const points = positions.map(project);
  const [x, y] = ['x', 'y'].map((axis) => {
    const values = points.map((point) => point[axis]).sort((a, b) => a - b);
    return { middle: (values[0] + values.at(-1)) / 2, span: values.at(-1) - values[0] };
  });
  const zoomFor = (length, span) => Math.log2(Math.max(length - 2 * MARGIN, MARGIN) / (span * WORLD_POINTS));
  const zoom = Math.min(maxZoom, zoomFor(size.width, x.span), zoomFor(size.height, y.span));
  return { lat: Math.atan(Math.sinh(y.middle * 2 * Math.PI)) / RADIANS, lng: x.middle * 360, zoom: Math.max(0, zoom) };
}

const isOutside = ({ x, y }, { width, height }) =>
  Math.abs(x) > width / 2 + PIN_ROOM.x || Math.abs(y) > height / 2 + PIN_ROOM.y;
const overlap = (a, b) => Math.abs(a.x - b.x) < PIN_ROOM.x && Math.abs(a.y - b.y) < PIN_ROOM.y;

/**
 * The pins in view as groups, each drawn at its first pin, so that none hides another and any number can be shown.
 * From afar, a pin that has a `parent` is left to it.
 */
export function groupPins(pins, view, size) {
  const groups = [];
  for (const pin of pins) {
    const offset = offsetIn(view, pin);
    if (isOutside(offset, size)) continue;
    if (pin.parent && view.zoom < STREET_ZOOM - 1 && overlap(offset, offsetIn(view, pin.parent))) continue;
    const group = groups.find((other) => overlap(offset, other.offset));
    if (group) group.pins.push(pin);
    else groups.push({ offset, pins: [pin] });
  }
  return groups.map((group) => group.pins);
}

/** A tap on the map, which repeats past 180°, as a position to store. */
export const tappedPosition = ([lng, lat]) => roundedPosition(lat, lng - 360 * Math.round(lng / 360));
