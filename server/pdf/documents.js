import { readFile } from 'node:fs/promises';
import { move } from 'piscina';
import { drawPdf } from './draw.js';

const MARGIN = 18;
const FOOTER = 16;

/** One Letter page a picture. The JPEGs go in as they are, not recompressed. */
const drawPages = ({ title, paths }) =>
  drawPdf(title, async pdf => {
    for (const [index, path] of paths.entries()) {
      const picture = pdf.openImage(await readFile(path));
      const layout = picture.width > picture.height ? 'landscape' : 'portrait';
      pdf.addPage({ size: 'LETTER', layout, margin: 0 });
      const width = pdf.page.width - 2 * MARGIN;
      const height = pdf.page.height - 2 * MARGIN - FOOTER;
      pdf.image(picture, MARGIN, MARGIN, {
        fit: [width, height],
        align: 'center',
        valign: 'center',
      });
      pdf
        .fontSize(8)
        .text(
          `${title} · page ${index + 1} of ${paths.length}`,
          MARGIN,
          MARGIN + height + FOOTER / 2,
          { width, height: FOOTER, align: 'center', ellipsis: true },
        );
    }
  });

/** For a worker. Up to 50 MB is handed over, since a copy would stall requests. */
export const drawDocuments = async pages => move(await drawPages(pages));
