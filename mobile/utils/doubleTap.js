// A tap often changes what lies under the finger: the next guest's Approve moves up, or Save gives way to Add reading.
// So a second tap on the same spot within half a second reaches nothing. Which control it would hit is no guide, since
// a list draws its next item with the same one. Taps elsewhere, drags and the keyboard are never held up.

export const DOUBLE_TAP_MS = 500;
/** How far, in points, a finger strays between two taps meant for one spot. */
export const DOUBLE_TAP_REACH = 32;

const isNear = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) <= DOUBLE_TAP_REACH;

let touch = null;
let lastTap = null;
let repeatable = false;

/** Notes that a finger came down at `{x, y, time}`, and says whether that is a second tap, to be swallowed. */
export function fingerDown(point) {
  const again = lastTap !== null && point.time - lastTap.time < DOUBLE_TAP_MS && isNear(point, lastTap);
  const swallowed = again && !repeatable;
  touch = swallowed ? null : point;
  repeatable = false;
  return swallowed;
}

export function fingerUp(point) {
  if (touch) lastTap = isNear(touch, point) ? point : null;
  touch = null;
}

/** For a control that stays where it is and is meant to be tapped again, such as Zoom in. Call it as it is tapped. */
export function allowSecondTap() {
  repeatable = true;
}
