import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(folder => NAMES.map(name => path.join(folder, name)))
      .find(file => fs.existsSync(file));
  if (!found) {
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return found;
}

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream'],
  });
