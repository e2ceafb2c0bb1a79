import { useFocusEffect } from '@react-navigation/native';
import { afterPaint } from '../utils/afterPaint.js';

// The navigator's mark on a covered screen. public/index.html keeps such a screen laid out.
const COVERED = '[aria-hidden="true"][style*="display: none"]:not([aria-hidden="true"] *)';

const screenBelow = () => [...document.querySelectorAll(COVERED)].at(-1);

let leaving = false;

/** Has the screen below drawn behind this one, out of the keyboard's reach, until the function that it gives is called. */
function drawScreenBelow() {
  const below = screenBelow();
  below.inert = true;
  below.style.contentVisibility = 'visible';
  // On a layer of its own, this screen is hidden without painting either again.
  below.nextElementSibling.style.willChange = 'opacity';
  return () => {
    below.inert = false;
    below.style.contentVisibility = '';
  };
}

/** Gives a way back that shows the screen below in the next frame, as a phone does, and takes this one apart after it. */
export function useGoBackAtOnce(navigation) {
  useFocusEffect(drawScreenBelow);
  return async () => {
    screenBelow().nextElementSibling.style.opacity = 0;
    leaving = true;
    await new Promise(afterPaint);
    leaving = false;
    navigation.goBack();
  };
}

export const routeInView = (navigation) => navigation.getState().routes.at(leaving ? -2 : -1);
