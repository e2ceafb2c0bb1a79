// A spot on a plan is `{x, y}`, each from 0 to 1. A view is the spot at the centre of the frame with a `zoom`, which is
// 1 where the whole plan fits. `sheet` is the plan's size in points at that zoom.

export const MAX_ZOOM = 16;
export const WHOLE_PLAN = { x: 0.5, y: 0.5, zoom: 1 };

/** Keeps a pin on the plan's edge in the frame. */
export const MARGIN = 20;

const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

export function sheetIn(frame, aspect) {
  const width = Math.max(1, Math.min(frame.width - 2 * MARGIN, (frame.height - 2 * MARGIN) * aspect));
  return { width, height: width / aspect };
}

/** The nearest view that leaves no more than the margin of the frame empty. */
export function withinPlan({ x, y, zoom: wanted }, sheet, frame) {
  const zoom = clamp(wanted, 1, MAX_ZOOM);
  function along(centre, side) {
    const reach = Math.min(0.5, (frame[side] / 2 - MARGIN) / (sheet[side] * zoom));
    return clamp(centre, reach, 1 - reach);
  }
  return { x: along(x, 'width'), y: along(y, 'height'), zoom };
}

/** Zooms by `factor`, and holds still what lies at `from`, in points from the centre of the frame. */
export function zoomedBy(view, factor, sheet, from = { x: 0, y: 0 }) {
  const zoom = clamp(view.zoom * factor, 1, MAX_ZOOM);
  const shift = 1 / view.zoom - 1 / zoom;
  return { x: view.x + (from.x * shift) / sheet.width, y: view.y + (from.y * shift) / sheet.height, zoom };
}

/** Pins are laid out anew only at these zooms, four to each doubling. Between two they are stretched by 9% at most. */
export const zoomStepOf = (zoom) => 2 ** (Math.round(4 * Math.log2(zoom)) / 4);

/** A spot to store, to a quarter of a pixel of the largest plan. */
export const roundedSpot = ({ x, y }) => ({
  x: Number(clamp(x, 0, 1).toFixed(4)),
  y: Number(clamp(y, 0, 1).toFixed(4)),
});

/** In points: what a thumb needs to tell two pins apart. */
const PIN_ROOM = 44;

/** The pins as groups, each drawn at its first pin, so that none hides another. */
export function groupPlanPins(pins, sheet, zoom) {
  const overlap = (a, b) =>
    Math.abs(a.x - b.x) * sheet.width * zoom < PIN_ROOM && Math.abs(a.y - b.y) * sheet.height * zoom < PIN_ROOM;
  const groups = [];
  for (const pin of pins) {
    const group = groups.find(([first]) => overlap(first, pin));
    if (group) group.push(pin);
    else groups.push([pin]);
  }
  return groups;
}

// Half sizes in points, and how far below a pin's position the middle of its label is.
const HEAD = { across: 17, down: 17 };
const LABEL = { below: 27, down: 8, across: ({ label }) => Math.min(48, 4 + 3.5 * label.length) };

/** Those of these pins whose label covers no other pin or label. The first ones have first choice. */
export function labelledPins(pins, sheet, zoom) {
  const heads = pins.map(({ x, y }) => ({ x: x * sheet.width * zoom, y: y * sheet.height * zoom, ...HEAD }));
  const taken = [...heads];
  const meet = (a, b) => Math.abs(a.x - b.x) < a.across + b.across && Math.abs(a.y - b.y) < a.down + b.down;
  const labelled = new Set();
  for (const [index, pin] of pins.entries()) {
    const { x, y } = heads[index];
    const label = { x, y: y + LABEL.below, across: LABEL.across(pin), down: LABEL.down };
    if (taken.some((box) => meet(box, label))) continue;
    taken.push(label);
    labelled.add(pin);
  }
  return labelled;
}

/** A closer view in which a group comes apart, or null if no zoom would part it. */
export function viewParting(group, sheet, fromZoom) {
  const middle = (axis) => group.reduce((sum, pin) => sum + pin[axis], 0) / group.length;
  for (let zoom = fromZoom; zoom < MAX_ZOOM;) {
    zoom = Math.min(2 * zoom, MAX_ZOOM);
    if (groupPlanPins(group, sheet, zoom).length > 1) return { x: middle('x'), y: middle('y'), zoom };
  }
  return null;
}
