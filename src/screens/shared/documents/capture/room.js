/** How many more pages fit. A retake has the slot of the page that it replaces. */
export const roomBeside = (pages, slots) =>
  Math.max(0, slots - pages.filter(page => !page.replaces).length);
