import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { FONTS } from './fonts.js';

/**
 * The bytes of a PDF that `drawPages` fills, with the fonts `regular` and
 * `bold`. Parsing a font alone would stall requests, so call it in a worker.
 */
export async function drawPdf(title, drawPages) {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: FONTS.regular,
    info: { Title: title, Creator: 'Cargo Tracker' },
  });
  for (const [name, file] of Object.entries(FONTS)) {
    pdf.registerFont(name, file);
  }
  await drawPages(pdf);
  pdf.end();
  return buffer(pdf);
}
