import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startStandIn } from '../../server/test/support/stand-in.js';
import { launchBrowser } from './browser.js';
import { openPhone } from './phone.js';

/**
 * Launches Chromium, once for a test file. Returns the function that gives a test an
 * empty warehouse, which ends with the test and fails it on any fault. The warehouse
 * serves what `npm run preview` last built, unless `options` name a `previewDir`.
 */
export async function preparePreview(options) {
  const browser = await launchBrowser();
  after(() => browser.close());

  return async function startWarehouse(t, settings) {
    const server = await startStandIn({ ...options, ...settings });
    const phones = [];
    t.after(async () => {
      for (const { page } of t.passed ? [] : phones) {
        t.diagnostic(
          `On screen:\n${await page.locator('body').ariaSnapshot().catch(String)}`,
        );
      }
      await Promise.all(phones.map(phone => phone.close()));
      await server.close();
      assert.deepEqual(
        phones.flatMap(phone => phone.faults),
        [],
      );
    });
    return {
      ...server,
      async openPhone(options) {
        const phone = await openPhone(browser, server.url, options);
        phones.push(phone);
        return phone;
      },
    };
  };
}
