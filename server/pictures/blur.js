// Blur is judged by how steep the edges of the print are against their own
// contrast, which neither dim light nor an almost empty page changes. A shaken
// camera softens edges in one direction only, so the softest direction decides.

const TILE_PX = 48;
const DIRECTIONS = 8;
const ANGLES = Array.from(
  { length: DIRECTIONS },
  (_, index) => (index * Math.PI) / DIRECTIONS,
);
const COSINES = Float64Array.from(ANGLES, Math.cos);
const SINES = Float64Array.from(ANGLES, Math.sin);

/** Grey levels that a tile must span, beyond the grain, to hold any print. */
const MIN_CONTRAST = 8;

/** The share of its contrast that a readable edge climbs in one pixel. */
const MIN_STEEPNESS = 0.28;

const quantile = (values, share) =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)];

/** A tile's range of brightness, and its steepest slope in each direction. */
function measureTile({ pixels, width }, left, top) {
  const slopes = new Float64Array(DIRECTIONS);
  let [darkest, lightest] = [255, 0];
  for (let y = top; y < top + TILE_PX; y += 1) {
    for (let x = left; x < left + TILE_PX; x += 1) {
      const at = y * width + x;
      darkest = Math.min(darkest, pixels[at]);
      lightest = Math.max(lightest, pixels[at]);
      // Sobel's operator.
      const falling = pixels[at + width + 1] - pixels[at - width - 1];
      const rising = pixels[at - width + 1] - pixels[at + width - 1];
      const across = falling + rising + 2 * (pixels[at + 1] - pixels[at - 1]);
      const down =
        falling - rising + 2 * (pixels[at + width] - pixels[at - width]);
      for (let turn = 0; turn < DIRECTIONS; turn += 1) {
        const slope = Math.abs(across * COSINES[turn] + down * SINES[turn]) / 8;
        if (slope > slopes[turn]) {
          slopes[turn] = slope;
        }
      }
    }
  }
  return { contrast: lightest - darkest, slopes };
}

function measureTiles(picture) {
  const tiles = [];
  for (let top = 1; top + TILE_PX < picture.height; top += TILE_PX) {
    for (let left = 1; left + TILE_PX < picture.width; left += TILE_PX) {
      tiles.push(measureTile(picture, left, top));
    }
  }
  return tiles;
}

/** Whether the print in grey pixels is too soft to read. Use a worker. */
export function isBlurry(picture) {
  const tiles = measureTiles(picture);
  const contrasts = tiles.map(tile => tile.contrast);
  // The flattest tiles show the sensor's grain, which would pass for edges.
  const grain = quantile(contrasts, 0.05);
  const floor = Math.max(grain + MIN_CONTRAST, quantile(contrasts, 0.998) / 2);
  const printed = tiles.filter(tile => tile.contrast >= floor);

  function steepness(turn) {
    const grainSlope = quantile(
      tiles.map(tile => tile.slopes[turn]),
      0.05,
    );
    const shares = printed.map(
      tile =>
        (tile.slopes[turn] - grainSlope / 2) / (tile.contrast - grain / 2),
    );
    // The steepest tiles speak: a ruled line has no edge along its length.
    return quantile(shares, 0.95);
  }
  return (
    printed.length > 0 &&
    ANGLES.some((_, turn) => steepness(turn) < MIN_STEEPNESS)
  );
}
