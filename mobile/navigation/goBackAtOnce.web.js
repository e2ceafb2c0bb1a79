import { afterPaint } from '../utils/afterPaint.js';

// The navigator's mark on a covered screen. public/index.html keeps such a screen laid out.
const COVERED = '[aria-hidden="true"][style*="display: none"]:not([aria-hidden="true"] *)';

let leaving = false;

/** Shows the screen below in the next frame, as a phone's stack does, and takes this one apart after that frame. */
export async function goBackAtOnce(navigation) {
  const below = [...document.querySelectorAll(COVERED)].at(-1);
  below.style.contentVisibility = 'visible';
  below.nextElementSibling.style.display = 'none';
  leaving = true;
  await new Promise(afterPaint);
  leaving = false;
  navigation.goBack();
  // Only once the navigator has drawn, or the screen would blink.
  afterPaint(() => (below.style.contentVisibility = ''));
}

export const routeInView = (navigation) => navigation.getState().routes.at(leaving ? -2 : -1);
