// A view is `{ scale, x, y }`: scale 1 fits the page into the frame, and x and
// y move the page's centre away from the frame's.

export const WHOLE_PAGE = { scale: 1, x: 0, y: 0 };

const MOST_SCALE = 6;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** How much a picture is reduced to fit into a frame. */
export const fitOf = ({ frame, picture }) =>
  Math.min(frame.width / picture.width, frame.height / picture.height);

/** Moves the page, but never its edge into the frame. */
export function moved(view, by, sizes) {
  const within = (offset, side) => {
    const shown = sizes.picture[side] * fitOf(sizes) * view.scale;
    const slack = Math.max(0, (shown - sizes.frame[side]) / 2);
    return clamp(offset, -slack, slack);
  };
  return {
    scale: view.scale,
    x: within(view.x + by.x, 'width'),
    y: within(view.y + by.y, 'height'),
  };
}

/** Zooms so that what lies under `point` of the frame stays there. */
export function zoomed(view, wanted, point, sizes) {
  const scale = clamp(wanted, 1, MOST_SCALE);
  const growth = scale / view.scale - 1;
  const by = {
    x: (sizes.frame.width / 2 + view.x - point.x) * growth,
    y: (sizes.frame.height / 2 + view.y - point.y) * growth,
  };
  return moved({ ...view, scale }, by, sizes);
}
