import bwip from 'bwip-js';
import sharp from 'sharp';
import { JPEG_QUALITY, MAX_PICTURE_PX } from '../../rules/limits.js';
import { FONTS } from '../pdf/fonts.js';

// Pictures drawn in code, for the demo, the tests and the benchmarks.

const LETTER_IN = { width: 8.5, height: 11 };
const GOODS = ['brake pads', 'cotton shirts', 'LED lamps', 'water filters'];

const svg = (width, height, shapes) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
  );

const asJpeg = picture => picture.jpeg({ quality: JPEG_QUALITY }).toBuffer();

/** Black text as a layer for sharp, in a font that needs no installing. */
export const lettering = (text, { points, dpi, weight = 'regular' }) => ({
  text: {
    text: text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`),
    font: `DejaVu Sans ${weight === 'bold' ? 'Bold ' : ''}${points}`,
    fontfile: FONTS[weight],
    dpi: Math.round(dpi),
    spacing: Math.round(dpi / 24),
    rgba: true,
  },
});

/** A PNG of one barcode; `format` is bwip-js's name for it. */
export const sampleBarcode = (value, format = 'code128') =>
  bwip.toBuffer({
    bcid: format,
    text: value,
    scale: 3,
    padding: 12,
    backgroundcolor: 'FFFFFF',
    ...(format === 'code128' && { height: 14 }),
  });

export const sampleLines = count =>
  Array.from({ length: count }, (_, index) => {
    const item = `${index + 1}`.padStart(2, '0');
    const goods = GOODS[index % GOODS.length];
    const price = (((index * 7919) % 9000) / 100 + 1).toFixed(2);
    return `${item}   HS ${8708 - index * 37}.${30 + index}   Sample ${goods}, carton of ${6 + (index % 19)}, not for resale, origin US, USD ${price} each`;
  });

/** A Letter page of 9-point print, as the app would upload it. */
export async function samplePage({
  title = 'Sample commercial invoice',
  lines = sampleLines(40),
  barcode,
  longSide = MAX_PICTURE_PX,
} = {}) {
  const dpi = longSide / LETTER_IN.height;
  const at = (left, top) => ({
    left: Math.round(left * dpi),
    top: Math.round(top * dpi),
  });
  const heading = lettering(title, { points: 18, dpi, weight: 'bold' });
  const layers = [
    { input: heading, ...at(0.7, 0.6) },
    { input: lettering(lines.join('\n'), { points: 9, dpi }), ...at(0.7, 1.2) },
    ...(barcode
      ? [{ input: await sampleBarcode(barcode), ...at(0.5, 9.4) }]
      : []),
  ];
  const create = {
    width: Math.round(LETTER_IN.width * dpi),
    height: longSide,
    channels: 3,
    background: '#fbfaf6',
  };
  return asJpeg(sharp({ create }).composite(layers));
}

/** A carton on the dock, with a label that scans when given a `barcode`. */
export async function sampleBoxPhoto({ label = 'SAMPLE', barcode } = {}) {
  const scene = svg(
    1600,
    1200,
    `<rect width="1600" height="1200" fill="#c9ccd0"/>
     <rect y="820" width="1600" height="380" fill="#85898f"/>
     <path d="M170 1080h1130l230-190H400z" fill="#6c7076"/>
     <path d="M150 360h1120v700H150z" fill="#c99a62"/>
     <path d="M150 360l200-190h1120l-200 190z" fill="#ddb581"/>
     <path d="M1270 360l200-190v700l-200 190z" fill="#a87b47"/>
     <path d="M650 520V360l200-190h120L770 360v160z" fill="#ecd9b4"/>
     <rect x="210" y="620" width="1000" height="370" rx="10" fill="#fff"/>`,
  );
  const heading = lettering(label, { points: 26, dpi: 150, weight: 'bold' });
  const layers = [
    { input: heading, left: 266, top: 670 },
    ...(barcode
      ? [{ input: await sampleBarcode(barcode), left: 230, top: 760 }]
      : []),
  ];
  return asJpeg(sharp(scene).composite(layers));
}

/** A transparent PNG as the signature pad makes it; each `seed` scrawls anew. */
export function sampleSignature(seed = 1) {
  const points = Array.from({ length: 240 }, (_, step) => {
    const loop = step / 5;
    const height = 55 + 40 * Math.sin(loop / 3.7 + seed * 1.9);
    const x = 110 + step * 2.8 + 30 * Math.cos(loop + seed);
    return `${x},${190 + height * Math.sin(loop + seed + 0.5)}`;
  });
  const stroke = `<polyline points="${points.join(' ')}" fill="none" stroke="#111" stroke-width="5" stroke-linejoin="round" stroke-linecap="round"/>`;
  return sharp(svg(900, 380, stroke))
    .png()
    .toBuffer();
}
