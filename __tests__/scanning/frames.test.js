import { watchFrames } from '../../src/screens/shared/scanning/frameWatcher';
import { newSerial } from './support/dock';

const FRAME_MS = 33;
const ZIP = '42033166';

let taken;
let watcher;

beforeEach(() => {
  jest.useFakeTimers();
  taken = [];
  watcher = watchFrames({
    prefer: 'tracking',
    onMoreNumbers: box => taken.push(`more of ${box.value}`),
    onBoxes: boxes => taken.push(boxes.map(box => box.value).join(' or ')),
  });
});
afterEach(() => jest.useRealTimers());

function show(values, frames = 1) {
  for (let frame = 0; frame < frames; frame += 1) {
    watcher.see(values.map(value => ({ value, symbology: 'code-128' })));
    jest.advanceTimersByTime(FRAME_MS);
  }
}

const lookAway = () => jest.advanceTimersByTime(2000);

test('a label held for ten seconds counts once, and again after it has left', () => {
  const serial = newSerial();
  show([serial], 300);
  expect(taken).toEqual([serial]);

  lookAway();
  show([serial], 2);
  expect(taken).toEqual([serial, serial]);
});

test('a frame read one digit off is ignored, even with no check digit to tell', () => {
  show(['TBA300000000011']);
  show(['TBA300000000071']);
  show(['TBA300000000011']);
  lookAway();
  expect(taken).toEqual(['TBA300000000011']);
});

test('a ZIP code that is read before or after its tracking barcode is passed over', () => {
  const serial = newSerial();
  show([ZIP], 4);
  show([serial, ZIP], 2);
  show([ZIP], 60);
  lookAway();
  expect(taken).toEqual([serial]);
});

test('a ZIP code that stays alone is offered once', () => {
  show([ZIP], 60);
  expect(taken).toEqual([ZIP]);
});

test('the next box is taken while the last is still in view', () => {
  const [first, second] = [newSerial(), newSerial()];
  show([first], 3);
  show([first, second], 3);
  expect(taken).toEqual([first, second]);
});

test('two new boxes are asked about once, however they flicker', () => {
  const [first, second] = [newSerial(), newSerial()];
  show([first, second], 2);
  show([second], 3);
  show([first, second], 3);
  expect(taken).toEqual([`${first} or ${second}`]);
});
