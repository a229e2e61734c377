// What people do on the screens, for any browser test. Each step takes a phone.

const IN_FRONT = ':not([aria-hidden="true"] *)';

const named = (phone, role, name) =>
  phone.page.getByRole(role, { name, exact: typeof name === 'string' }).last();

/** A button by its whole name, or by a pattern. The last one is a dialog's. */
export const button = (phone, name) => named(phone, 'button', name);

export const tap = (phone, name, role = 'button') =>
  named(phone, role, name).tap();

export const openTab = (phone, name) => tap(phone, name, 'tab');

export const field = (phone, label) =>
  phone.page
    .getByLabel(label, { exact: true })
    .and(phone.page.locator(`:is(input, textarea)${IN_FRONT}`))
    .filter({ visible: true });

export async function fill(phone, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await field(phone, label).fill(text);
  }
}

/** The text on the screen in front; a string may be a part of it. */
export const shown = (phone, text) =>
  phone.page
    .getByText(text)
    .and(phone.page.locator(IN_FRONT))
    .filter({ visible: true });

export const see = (phone, text) => shown(phone, text).first().waitFor();

export const gone = (phone, text) =>
  shown(phone, text).first().waitFor({ state: 'detached' });

const MOST_SCROLLING_MS = 30_000;

// Runs in the page. A wheel would scroll on while the list is still drawing.
async function scrollOn() {
  let list = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
  while (list && getComputedStyle(list).overflowY !== 'auto') {
    list = list.parentElement;
  }
  list?.scrollBy(0, innerHeight / 3);
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

/** Scrolls down the list in front until it has mounted this button. */
export async function scrollTo(phone, name) {
  const deadline = AbortSignal.timeout(MOST_SCROLLING_MS);
  while (!(await button(phone, name).count())) {
    deadline.throwIfAborted();
    await phone.page.evaluate(scrollOn);
  }
}

export async function signIn(phone, { email, password }) {
  await fill(phone, { Email: email, Password: password });
  await tap(phone, 'Sign in');
  await phone.page.getByRole('tab').first().waitFor();
}

/** Signs an admin in, and waits until a small warehouse's offline index has arrived. */
export async function signInForOffline(phone, login) {
  const [feed] = await Promise.all([
    phone.page.waitForResponse(/\/lookup\/changes/),
    signIn(phone, login),
  ]);
  await feed.finished();
}

/** Opens the picker field with this label, and takes the row that has `text`. */
export async function pick(phone, label, text) {
  await tap(phone, new RegExp(`^${label}:`));
  await tap(phone, new RegExp(text), 'checkbox');
}

/** Signs on the pad of an open hand-over form. */
export async function signOnPad(phone) {
  await tap(phone, 'Sign');
  // A trial tap waits until the sheet has slid into place.
  await button(phone, 'Clear').tap({ trial: true });
  await phone.sign();
  await tap(phone, 'Done');
  await phone.page
    .getByRole('img', { name: 'The signature' })
    .first()
    .waitFor();
}

export async function addHandOverPhoto(phone, photo) {
  await phone.givePhoto(button(phone, 'Add photo'), photo);
  await tap(phone, 'Done');
  await button(phone, 'Photo 1').waitFor();
}

export const CARGO = {
  Shipper: 'Sample Shipper',
  Description: 'Sample goods',
  'Weight (lb)': '18.5',
};

/** From any tab to the new receipt's own screen. `agent` is a code or a name. */
export async function receiveCargo(phone, { agent, serial, fields }) {
  await openTab(phone, 'Receive');
  await tap(phone, 'New receipt');
  await pick(phone, 'Agent', agent);
  if (serial) {
    await tap(phone, 'Choose');
    await tap(phone, new RegExp(serial), 'checkbox');
    await tap(phone, 'Done');
  }
  await fill(phone, { ...CARGO, 'Dropped off by': 'Sample Driver', ...fields });
  await signOnPad(phone);
  await tap(phone, 'Receive');
  await see(phone, 'Pieces and weight');
}
