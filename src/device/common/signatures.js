// A fingertip that only taps still slips by a few points.
const SHORTEST_STROKE = 12;

export const PEN = { penColor: 'black', minWidth: 1.2, maxWidth: 3 };

/** Whether the pad's strokes hold a line, rather than dots alone. */
export const isSignature = strokes =>
  strokes.some(({ points: [start, ...rest] }) =>
    rest.some(
      ({ x, y }) => Math.hypot(x - start.x, y - start.y) >= SHORTEST_STROKE,
    ),
  );
