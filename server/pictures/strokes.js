/** How much darker than the pad a pixel must be to count as ink. */
const INK_CONTRAST = 24;

/** The least reach of the ink, as a share of the pad's long side. */
const MIN_REACH = 0.05;

/** False for a blank pad and for the dot that one tap leaves. */
export function hasStrokes({ pixels, width, height }) {
  const pad = pixels.reduce((lightest, pixel) => Math.max(lightest, pixel), 0);
  let [left, top, right, bottom] = [width, height, 0, 0];
  pixels.forEach((pixel, at) => {
    if (pixel < pad - INK_CONTRAST) {
      left = Math.min(left, at % width);
      right = Math.max(right, at % width);
      top = Math.min(top, Math.floor(at / width));
      bottom = Math.floor(at / width);
    }
  });
  const reach = Math.max(right - left, bottom - top);
  return reach >= MIN_REACH * Math.max(width, height);
}
