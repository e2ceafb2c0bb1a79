import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '../../mobile/utils/doubleTap.js';

function coverEachTap({ ms, reach }) {
  function cover({ detail, clientX, clientY }) {
    if (detail === 0 || window.tappingTwice) return;
    const spot = document.createElement('div');
    spot.style = `position: fixed; inset: 0; z-index: 2147483647; clip-path: circle(${reach}px at ${clientX}px ${clientY}px)`;
    document.documentElement.append(spot);
    later(() => spot.remove(), ms);
  }
  // The real timer, whatever a test then does to the page's clock.
  const later = setTimeout.bind(window);
  window.addEventListener('click', cover, true);
}

/**
 * The app takes two quick taps on one spot for a double tap, and a test taps faster than any person. So each tapped
 * spot is covered for that long, and Playwright, which waits until nothing covers its target, waits only where it must.
 */
export const tapLikeAPerson = (context) =>
  context.addInitScript(coverEachTap, { ms: DOUBLE_TAP_MS, reach: DOUBLE_TAP_REACH + 2 });

/**
 * Taps a control, waits for `moved()`, and taps the same spot again. The two taps are stamped a fifth of a second
 * apart, however long a busy machine takes in between.
 */
export async function doubleTap(control, moved) {
  const page = control.page();
  await control.hover();
  const box = await control.boundingBox();
  const input = await page.context().newCDPSession(page);
  const spot = { x: box.x + box.width / 2, y: box.y + box.height / 2, button: 'left', clickCount: 1 };
  async function tap(timestamp) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await input.send('Input.dispatchMouseEvent', { type, timestamp, ...spot });
    }
  }

  await page.evaluate(() => (window.tappingTwice = true));
  const first = Date.now() / 1000;
  await tap(first);
  await moved();
  await page.evaluate(() => (window.tappingTwice = false));
  await tap(first + 0.2);
}
