import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { launchBrowser } from './support/browser.js';
import { openPhone } from './support/phone.js';
import { takeTour, TOURS } from './tour/index.js';
import { faultsOn } from './tour/inspect.js';
import { withSampleWarehouse } from './tour/sample.js';
import { everyStop } from './tour/walk.js';

const SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  deviceScaleFactor: 1,
};

// Node cannot import the screens, so their names are read from the source.
function routesIn(file) {
  const source = readFileSync(
    new URL(`../src/navigation/${file}.js`, import.meta.url),
    'utf8',
  );
  const tables = /const (?:tabs|screens|SIGNED_OUT) = (\{[^;]*\});/g;
  const routes = [...source.matchAll(tables)].flatMap(([, table]) =>
    table.match(/(?<=[{,]\s+)[A-Z]\w+/g),
  );
  assert.ok(routes?.length, `No routes were found in ${file}.js`);
  return routes;
}

function assertToured(file, ...roles) {
  const toured = TOURS.filter(({ role }) => roles.includes(role))
    .flatMap(({ stops }) => everyStop(stops))
    .map(({ route }) => route);
  const missing = routesIn(file).filter(route => !toured.includes(route));
  assert.deepEqual(missing, [], `Add to e2e/tour: ${missing.join(', ')}`);
}

test('the tour stops at every route', () => {
  assertToured('Navigation', 'visitor');
  assertToured('agentScreens', 'agent');
  assertToured('adminScreens', 'admin');
  assertToured('sharedScreens', 'agent', 'admin');
});

test('every screen passes axe-core and fits a phone 320 wide', async t => {
  const browser = await launchBrowser();
  t.after(() => browser.close());

  await withSampleWarehouse(async url => {
    for (const tour of TOURS) {
      await t.test(tour.role, async () => {
        const phone = await openPhone(browser, url, SMALL_PHONE);
        await takeTour(phone, tour, async ({ name }) => {
          const faults = await faultsOn(phone);
          phone.faults.push(...faults.map(fault => `${name}: ${fault}`));
        });
        await phone.close();
        assert.deepEqual(phone.faults, []);
      });
    }
  });
});
