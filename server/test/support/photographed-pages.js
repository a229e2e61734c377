import sharp from 'sharp';
import { JPEG_QUALITY } from '../../../rules/limits.js';
import {
  lettering,
  sampleBarcode,
  sampleLines,
  sampleSignature,
} from '../../samples/pictures.js';

// Pages as a phone would photograph them: tilted, unevenly lit and grainy.

const [WIDTH, HEIGHT, DPI] = [1200, 1600, 140];

/** A seeded stream of numbers between two bounds. */
function randomFrom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return (low, high) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + (state / 2 ** 32) * (high - low);
  };
}

const print = (text, points, left, top) => ({
  input: lettering(text, { points: Math.round(points), dpi: DPI }),
  left: Math.round(left),
  top: Math.round(top),
});

const ruling = (path, width) => ({
  input: Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><path d="${path}" fill="none" stroke="#000" stroke-width="${width}"/></svg>`,
  ),
});

const column = (count, from, to) =>
  sampleLines(count)
    .map(line => line.slice(from, to))
    .join('\n');

const repeated = (count, stroke) =>
  Array.from({ length: count }, (_, index) => stroke(index)).join('');

const LAYOUTS = {
  columns: pick => [
    print(column(40, 17, 58), pick(7, 9), 60, 120),
    print(column(30, 50, 88), pick(7, 9), 640, 120),
  ],
  ledger: pick => [
    ruling(
      repeated(24, row => `M90 ${200 + row * 50}h1020`) +
        repeated(5, line => `M${90 + line * 255} 200v1150`),
      pick(1, 2),
    ),
    print(column(7, 0, 16), pick(9, 11), 100, 215),
  ],
  signed: async pick => [
    print(column(5, 17, 75), pick(9, 12), 90, pick(150, 500)),
    { input: await sampleSignature(pick(0, 9)), left: 150, top: 1000 },
  ],
  stub: async pick => [
    print(column(1, 5, 34), pick(10, 14), pick(100, 400), pick(200, 600)),
    { input: await sampleBarcode('SAMPLE', 'qrcode'), left: 800, top: 1200 },
  ],
  line: pick => [
    print(
      'Total due: USD 150.00',
      pick(9, 16),
      pick(100, 600),
      pick(150, 1400),
    ),
  ],
};

export const PAGE_LAYOUTS = Object.keys(LAYOUTS);

/** The trail of a camera that moved `length` pixels, as a convolution. */
function shake(length, angle) {
  const side = 2 * Math.ceil(length / 2) + 1;
  const kernel = new Array(side * side).fill(0);
  for (let along = -length / 2; along <= length / 2; along += 0.125) {
    const x = Math.round((side - 1) / 2 + along * Math.cos(angle));
    const y = Math.round((side - 1) / 2 + along * Math.sin(angle));
    kernel[y * side + x] += 1;
  }
  return { width: side, height: side, kernel };
}

const soften = (page, sigma) =>
  page.blur({ sigma, precision: 'float', minAmplitude: 0.01 });

const FAULTS = {
  none: (page, pick) => soften(page, pick(0.3, 0.9)),
  focus: (page, pick) => soften(page, pick(2, 5)),
  motion: (page, pick) => page.convolve(shake(pick(9, 21), pick(0, Math.PI))),
};

/** A JPEG of `layout`, with a `fault` that makes its small print unreadable. */
export async function photographedPage({ layout, fault, dim, seed }) {
  const pick = randomFrom(seed);
  const raw = { width: WIDTH, height: HEIGHT, channels: 1 };
  const grey = picture => picture.greyscale().raw().toBuffer();
  const create = { ...raw, channels: 3, background: 'white' };
  const printed = await grey(
    sharp({ create }).composite(await LAYOUTS[layout](pick)),
  );
  const desk = Math.round(pick(40, 255));
  const tilted = await grey(
    sharp(printed, { raw })
      .rotate(pick(-6, 6), { background: { r: desk, g: desk, b: desk } })
      .resize(WIDTH, HEIGHT),
  );
  const pixels = await grey(FAULTS[fault](sharp(tilted, { raw }), pick));

  const paper = dim ? pick(55, 110) : pick(180, 245);
  const ink = paper * pick(0.1, 0.4);
  const grain = dim ? pick(2, 5) : pick(0.5, 3);
  const shadow = pick(0, 0.35);
  for (let at = 0; at < pixels.length; at += 1) {
    const light = 1 - (shadow * at) / pixels.length;
    const noise = grain * (pick(-1, 1) + pick(-1, 1) + pick(-1, 1));
    const level = (ink + ((paper - ink) * pixels[at]) / 255) * light + noise;
    pixels[at] = Math.min(255, Math.max(0, level));
  }
  return sharp(pixels, { raw }).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
