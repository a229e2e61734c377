import sharp from 'sharp';

/** A white page with a red square in its top left corner, to tell which way is up. */
export function samplePage({
  width = 1200,
  height = 1600,
  background = 'white',
} = {}) {
  const side = Math.round(Math.min(width, height) / 3);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>
    <rect width="${side}" height="${side}" fill="red"/></svg>`;
  return sharp(Buffer.from(svg));
}

export const samplePhoto = options => samplePage(options).jpeg().toBuffer();

const SCRAWL = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="100">
  <path d="M20 80 70 20 120 80 190 30 280 70" fill="none" stroke="black" stroke-width="3"/></svg>`;

export const sampleSignature = () =>
  sharp(Buffer.from(SCRAWL)).png().toBuffer();
