// A stop of the tour is { name, open, shows, route, leave, then }:
//
//   open   gets there from the stop above: a button's name, or a step
//   shows  a text that is on screen once the content is there
//   route  its name in src/navigation, if it is a screen and not a sheet or a state
//   leave  the way back, when it is not the Back button
//   then   the stops that are reached from it
//
// With `makesContent`, opening it shrinks a photo, so it is no cached screen.
import { openTab, see } from '../support/steps.js';

export const stop = (name, open, shows, rest) => ({
  name,
  open,
  shows,
  leave: 'Back',
  then: [],
  ...rest,
});

export const screen = (route, name, open, shows, ...then) =>
  stop(name, open, shows, { route, then });

export const sheet = (name, open, shows, ...then) =>
  stop(name, open, shows, { leave: 'Close', then });

export const dialog = (name, open, shows) =>
  stop(name, open, shows, { leave: 'Cancel' });

/** Something to see on the same screen, which needs no way back. */
export const state = (name, open, shows, ...then) =>
  stop(name, open, shows, { leave: [], then });

export const tab = (route, shows, ...then) => ({
  ...state(route, phone => openTab(phone, route), shows, ...then),
  route,
  isTab: true,
});

/** Takes a step or a list of them. A name or a pattern taps the first such button. */
export async function take(phone, steps) {
  for (const step of [steps].flat()) {
    await (typeof step === 'function' ? step(phone) : front(phone, step).tap());
  }
}

// A dialog's button is the last of its name; a list's newest record is the first.
export function front({ page }, name) {
  const isExact = typeof name === 'string';
  const buttons = page.getByRole('button', { name, exact: isExact });
  return isExact ? buttons.last() : buttons.first();
}

export async function arrive(phone, { open, shows }) {
  await take(phone, open);
  await see(phone, shows);
}

/** Goes to each stop in turn, and calls `visit` there. */
export async function walk(phone, stops, visit) {
  for (const place of stops) {
    await arrive(phone, place).catch(cause => {
      throw new Error(`The tour did not reach "${place.name}".`, { cause });
    });
    await visit(place);
    await walk(phone, place.then, visit);
    await take(phone, place.leave);
  }
}

export const everyStop = stops =>
  stops.flatMap(place => [place, ...everyStop(place.then)]);
