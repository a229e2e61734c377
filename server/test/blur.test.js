import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_PICTURE_PX } from '../../rules/limits.js';
import { isBlurry } from '../pictures/blur.js';
import { greyPixels } from '../pictures/decoding.js';
import {
  PAGE_LAYOUTS,
  photographedPage,
} from './support/photographed-pages.js';

// These layouts and seeds played no part in setting the threshold. Tune on others.
const FAULTS = ['none', 'focus', 'none', 'motion'];
const ROUNDS = Number(process.env.BLUR_ROUNDS ?? 1);

const verdictOn = async jpeg =>
  isBlurry(await greyPixels(jpeg, MAX_PICTURE_PX));

test('the blur verdict is right on 95% of pages it was not tuned on', async t => {
  const round = PAGE_LAYOUTS.flatMap(layout =>
    FAULTS.flatMap(fault => [false, true].map(dim => ({ layout, fault, dim }))),
  );
  const pages = Array(ROUNDS)
    .fill(round)
    .flat()
    .map((page, index) => ({ ...page, seed: 5000 + index }));
  const wrong = [];
  for (const page of pages) {
    const verdict = await verdictOn(await photographedPage(page));
    if (verdict !== (page.fault !== 'none')) {
      wrong.push(page);
    }
  }
  t.diagnostic(`right on ${pages.length - wrong.length} of ${pages.length}`);
  assert.ok(wrong.length <= 0.05 * pages.length, JSON.stringify(wrong));
});

test('a blank page and a tiny picture are not called blurry', async () => {
  for (const side of [1, 1200]) {
    const create = {
      width: side,
      height: side,
      channels: 3,
      background: '#ddd',
    };
    assert.equal(
      await verdictOn(await sharp({ create }).jpeg().toBuffer()),
      false,
    );
  }
});
