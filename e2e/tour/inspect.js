import axe from 'axe-core';

const LOOKS = 5;
const BETWEEN_LOOKS_MS = 300;

/** Waits until nothing slides, fades or loads. */
export const settle = ({ page }) =>
  page.waitForFunction(
    () =>
      document
        .getAnimations()
        .every(({ playState }) => playState !== 'running') &&
      [...document.images].every(image => image.complete),
  );

async function runAxe() {
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
  });
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

// The app clips what sticks out, so the page itself would never scroll sideways.
function findOverflow() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const faults = [];
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const edge = Math.min(
      text.parentElement.getBoundingClientRect().right,
      document.documentElement.clientWidth,
    );
    const isBehind = text.parentElement.closest('[aria-hidden="true"]');
    // Word by word, since a space may hang past the end of a line.
    for (const word of isBehind ? [] : text.data.matchAll(/\S+/g)) {
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      if (left < -1 || right > edge + 1) {
        faults.push(`"${word[0]}" is cut off`);
      }
    }
  }
  return faults;
}

async function inspect(phone) {
  const { page } = phone;
  await settle(phone);
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return [
    ...(await page.evaluate(runAxe)),
    ...(await page.evaluate(findOverflow)),
  ];
}

/**
 * What axe-core objects to on the screen in front, and any text that overflows.
 * A dialog that is opening or a toast that is fading has faults that pass.
 */
export async function faultsOn(phone, looksLeft = LOOKS) {
  const faults = await inspect(phone);
  if (faults.length === 0 || looksLeft === 1) {
    return faults;
  }
  await phone.page.waitForTimeout(BETWEEN_LOOKS_MS);
  return faultsOn(phone, looksLeft - 1);
}
