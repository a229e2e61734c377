// Takes the pictures in docs/screenshots/ on the tour of the sample warehouse.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { launchBrowser } from '../e2e/support/browser.js';
import { openPhone } from '../e2e/support/phone.js';
import { gone } from '../e2e/support/steps.js';
import { takeTour, TOURS } from '../e2e/tour/index.js';
import { settle } from '../e2e/tour/inspect.js';
import { withSampleWarehouse } from '../e2e/tour/sample.js';

const FOLDER = path.join(import.meta.dirname, '../docs/screenshots');

// Each file, and the stop of the tour that it shows.
const PICTURES = {
  'agent-receipts': 'agent: Receipts',
  'agent-receipt': 'agent: Receipt',
  'agent-instructions': 'agent: Shipping instructions',
  'agent-page-review': 'agent: Page review',
  'agent-viewer': 'agent: Document viewer',
  'agent-invoices': 'agent: Invoices',
  'staff-search': 'admin: Last digits',
  'staff-receipt': 'admin: Receipt',
  'staff-register': 'admin: Three boxes',
  'staff-receive': 'admin: Receive cargo',
  'staff-hand-over': 'admin: Signed hand-over',
  'staff-processing': 'admin: Processing',
  'staff-dispatch': 'admin: Open dispatch',
  'staff-invoice': 'admin: Invoice',
  'staff-review': 'admin: Needs review',
};
const OVERVIEW = [
  'staff-search',
  'staff-register',
  'agent-receipt',
  'agent-page-review',
];

const PHONE = { width: 520, height: 1125 };
const GAP = 48;
const BACKDROP = '#DDE4EC';
const CORNERS = Buffer.from(
  `<svg width="${PHONE.width}" height="${PHONE.height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

async function takeShots(browser, url) {
  const shots = new Map();
  for (const tour of TOURS) {
    console.log(`Touring the ${tour.role}'s screens`);
    const phone = await openPhone(browser, url);
    await takeTour(phone, tour, async ({ name }) => {
      const stop = `${tour.role}: ${name}`;
      if (Object.values(PICTURES).includes(stop)) {
        // Thumbnails are fetched after their screen is drawn.
        await phone.page.waitForTimeout(1000);
        await gone(phone, 'Waiting to sync.');
        await settle(phone);
        shots.set(stop, await phone.page.screenshot());
      }
    });
    await phone.close();
  }
  return shots;
}

const framed = shot =>
  sharp(shot)
    .resize(PHONE)
    .composite([{ input: CORNERS, blend: 'dest-in' }])
    .png()
    .toBuffer();

const sideBySide = phones =>
  sharp({
    create: {
      width: GAP + phones.length * (PHONE.width + GAP),
      height: PHONE.height + 2 * GAP,
      channels: 3,
      background: BACKDROP,
    },
  }).composite(
    phones.map((input, at) => ({
      input,
      left: GAP + at * (PHONE.width + GAP),
      top: GAP,
    })),
  );

// A palette makes a screen's picture a third of the size.
const save = (picture, name) =>
  picture.png({ palette: true }).toFile(path.join(FOLDER, `${name}.png`));

const browser = await launchBrowser();
const shots = await withSampleWarehouse(url => takeShots(browser, url)).finally(
  () => browser.close(),
);

await mkdir(FOLDER, { recursive: true });
const phones = {};
for (const [name, stop] of Object.entries(PICTURES)) {
  if (!shots.has(stop)) {
    throw new Error(`The tour has no stop "${stop}".`);
  }
  phones[name] = await framed(shots.get(stop));
  await save(sharp(phones[name]), name);
}
await save(sideBySide(OVERVIEW.map(name => phones[name])), 'overview');
console.log(`Saved in ${path.relative('.', FOLDER)}`);
