import path from 'node:path';
import { installCamera } from './camera.js';
import { touchScreen } from './touch.js';

const SCREENSHOTS =
  process.env.SCREENSHOTS_DIR ??
  path.join(import.meta.dirname, '../../dist/screenshots');

/** Collects page errors, refused content and requests to any host but the server. */
async function watchForFaults(context, page, serverUrl) {
  const faults = [];
  page.on('pageerror', error => faults.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      faults.push(message.text());
    }
  });
  const isElsewhere = url =>
    url.protocol.startsWith('http') && url.origin !== serverUrl;
  await context.route(isElsewhere, route => {
    faults.push(`Request to another host: ${route.request().url()}`);
    return route.abort();
  });
  return faults;
}

/** Opens the app on a new touch phone. Options are those of a Playwright context. */
export async function openPhone(browser, serverUrl, options) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 25.8, longitude: -80.3 },
    ...options,
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  const faults = await watchForFaults(context, page, serverUrl);
  const showBarcodes = await installCamera(page);
  await page.goto(`${serverUrl}/app/`);

  async function allowOnly(permissions) {
    await context.clearPermissions();
    await context.grantPermissions(permissions);
  }

  return {
    page,
    faults,
    showBarcodes,
    ...(await touchScreen(page)),

    /** Taps `button`, and answers the camera or the photo library with these bytes. */
    async givePhoto(button, buffer, name = 'photo.jpg') {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button.tap(),
      ]);
      await chooser.setFiles({
        name,
        buffer,
        mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg',
      });
    },

    denyCamera: () => allowOnly(['geolocation']),
    allowCamera: () => allowOnly(['geolocation', 'camera']),

    async goOffline() {
      // Until the service worker holds the app's files, the scanner and a reload need the server.
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await context.setOffline(true);
    },
    goOnline: () => context.setOffline(false),

    screenshot: name =>
      page.screenshot({ path: path.join(SCREENSHOTS, `${name}.png`) }),
    close: () => context.close(),
  };
}
