import fc from 'fast-check';
import {
  fitOf,
  moved,
  WHOLE_PAGE,
  zoomed,
} from '../../src/screens/shared/documents/pictures/zoom';

const sizes = {
  frame: { width: 400, height: 600 },
  picture: { width: 1200, height: 1600 },
};

test('zooming keeps the print under the fingers where it is', () => {
  const point = { x: 300, y: 200 };
  const { scale, x, y } = zoomed(WHOLE_PAGE, 3, point, sizes);
  expect(200 + x + (point.x - 200) * scale).toBeCloseTo(point.x);
  expect(300 + y + (point.y - 300) * scale).toBeCloseTo(point.y);
});

test('no run of pinches and drags pulls the page off the frame', () => {
  const offset = fc.integer({ min: -900, max: 900 });
  const point = fc.record({ x: offset, y: offset });
  const gesture = fc.tuple(
    fc.double({ min: 0.1, max: 9, noNaN: true }),
    point,
    point,
  );

  fc.assert(
    fc.property(fc.array(gesture), gestures => {
      const view = gestures.reduce(
        (before, [scale, at, by]) =>
          moved(zoomed(before, scale, at, sizes), by, sizes),
        WHOLE_PAGE,
      );
      const halfWidth = (sizes.picture.width * fitOf(sizes) * view.scale) / 2;
      expect(halfWidth - Math.abs(view.x)).toBeGreaterThan(199.999);
    }),
    { seed: 1 },
  );
});
