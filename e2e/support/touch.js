const STEPS = 10;
// A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping it.
const REST_MS = 150;

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Real touch events. A place is [across, down], as shares of the element's width and height. */
export async function touchScreen(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function drag(element, ...fingers) {
    // Waits until the element has stopped sliding in.
    await element.scrollIntoViewIfNeeded();
    const box = await element.boundingBox();
    const paths = fingers.map(places =>
      places.map(([across, down]) => ({
        x: box.x + box.width * across,
        y: box.y + box.height * down,
      })),
    );
    const pointsAt = (leg, share) =>
      paths.map((path, id) => ({
        id,
        ...between(path[leg], path[leg + 1], share),
      }));

    await send('touchStart', pointsAt(0, 0));
    for (let leg = 0; leg < paths[0].length - 1; leg++) {
      for (let step = 1; step <= STEPS; step++) {
        await send('touchMove', pointsAt(leg, step / STEPS));
      }
    }
    await page.waitForTimeout(REST_MS);
    await send('touchEnd', []);
  }

  return {
    drag,
    sign: (pad = page.locator('canvas:visible')) =>
      drag(pad, [
        [0.15, 0.65],
        [0.3, 0.3],
        [0.45, 0.7],
        [0.6, 0.35],
        [0.85, 0.55],
      ]),
    async doubleTap(element) {
      const { x, y, width, height } = await element.boundingBox();
      const middle = [{ x: x + width / 2, y: y + height / 2 }];
      // Sent together, so that a busy machine cannot make two taps of it.
      await Promise.all([
        send('touchStart', middle),
        send('touchEnd', []),
        send('touchStart', middle),
        send('touchEnd', []),
      ]);
    },
    /** Moves two fingers to `factor` times their distance; under 1 zooms out. */
    pinch(element, factor) {
      const start = 0.4 / Math.max(1, factor);
      const finger = side =>
        [start, start * factor].map(reach => [0.5 + side * reach, 0.5]);
      return drag(element, finger(-1), finger(1));
    },
  };
}
