/** Moves fingers on a touch screen at once, each `{from: [x, y], to: [x, y]}`, in so many frames, and lifts them at rest. */
export async function moveFingers(page, fingers, frames = 12) {
  const browser = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const after = (share) =>
    fingers.map(({ from: [x, y], to }, id) => ({ id, x: x + share * (to[0] - x), y: y + share * (to[1] - y) }));
  await send('touchStart', after(0));
  for (let frame = 1; frame <= frames; frame++)
    await send('touchMove', after(Math.sin((frame / frames) * (Math.PI / 2))));
  await send('touchEnd', []);
  await browser.detach();
}
