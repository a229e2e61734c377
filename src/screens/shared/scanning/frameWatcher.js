import { boxesInFrame } from '../../../../rules/serials/frame';
import { readSerial } from '../../../../rules/serials/readSerial';

/** Cameras misread single frames, so a barcode must be read twice. */
const READS_NEEDED = 2;
/** A label counts again only after it has been out of view this long. */
const GONE_MS = 1500;
/** A doubtful code waits this long for a better one on the same label. */
const DOUBT_MS = 500;

export const isSure = ({ kind, reading }) =>
  kind === 'receipt' ||
  (kind === 'tracking' && reading.checkDigit !== 'invalid');

const keysOf = box => [
  box.id,
  ...box.alsoSerials.map(serial => readSerial(serial).key),
];

/**
 * Turns a camera's frames into scans. `onBoxes` gets one box to take or
 * several to ask about; `onMoreNumbers` a box that has shown its second number.
 */
export function watchFrames({ prefer, onBoxes, onMoreNumbers }) {
  const sightings = new Map();
  const doubts = new Set();

  function sight(codes) {
    const now = Date.now();
    sightings.forEach(
      ({ at }, key) => now - at > GONE_MS && sightings.delete(key),
    );
    const keys = new Set(
      codes.flatMap(code => boxesInFrame([code])).map(box => box.id),
    );
    return [...keys].map(key => {
      const sighting = sightings.get(key) ?? { reads: 0 };
      sightings.set(
        key,
        Object.assign(sighting, { reads: sighting.reads + 1, at: now }),
      );
      return sighting;
    });
  }

  function dropDoubts() {
    doubts.forEach(clearTimeout);
    doubts.clear();
  }

  const sightingsOf = box =>
    keysOf(box)
      .map(key => sightings.get(key))
      .filter(Boolean);
  const isSteady = box =>
    sightingsOf(box).every(({ reads }) => reads >= READS_NEEDED);
  const isNew = box => sightingsOf(box).every(({ taken }) => !taken);

  function see(codes) {
    const inFrame = sight(codes);
    const boxes = boxesInFrame(codes, { prefer });
    if (boxes.some(box => isSure(box) && isSteady(box))) {
      dropDoubts();
    }
    if (!boxes.every(isSteady)) {
      return;
    }
    const fresh = boxes.filter(isNew);
    const grown = boxes.filter(
      box => !isNew(box) && sightingsOf(box).some(({ taken }) => !taken),
    );
    // The label's other barcodes are passed over too, should they show alone later.
    inFrame.forEach(sighting => Object.assign(sighting, { taken: true }));
    grown.forEach(onMoreNumbers);
    if (fresh.some(isSure)) {
      onBoxes(fresh);
    } else if (fresh.length) {
      doubts.add(setTimeout(onBoxes, DOUBT_MS, fresh));
    }
  }

  return { see, stop: dropDoubts };
}
