import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { after } from 'node:test';
import { startStandIn } from '../../server/test/support/stand-in.js';
import { launchBrowser } from './browser.js';
import { buildPreview } from './build.js';
import { openPhone } from './phone.js';

/**
 * Builds the preview and launches Chromium, once for a test file. Returns the function
 * that gives a test an empty warehouse, which ends with the test and fails it on any fault.
 */
export async function preparePreview(source) {
  const previewDir = await buildPreview(source);
  const browser = await launchBrowser();
  after(async () => {
    await browser.close();
    await rm(previewDir, { recursive: true });
  });

  return async function startWarehouse(t, settings) {
    const server = await startStandIn({ previewDir, ...settings });
    const phones = [];
    t.after(async () => {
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
