import bwip from 'bwip-js';
import { drawPdf } from '../../pdf/draw.js';

// In points, 72 to the inch.
const PAGE = [288, 432];
const MARGIN = 18;
const WIDTH = PAGE[0] - 2 * MARGIN;
const BARCODE = { top: 92, height: 96, quietModules: 10 };
// Thermal printers lay down 203 dots an inch; bars of whole dots print evenly.
const DOT = 72 / 203;

function drawBarcode(pdf, widths) {
  const modules = widths.reduce((sum, width) => sum + width, 0);
  const dots = Math.floor(PAGE[0] / (modules + 2 * BARCODE.quietModules) / DOT);
  const module = dots * DOT;
  let left = Math.round((PAGE[0] - modules * module) / 2 / DOT) * DOT;
  widths.forEach((width, index) => {
    if (index % 2 === 0) {
      pdf.rect(left, BARCODE.top, width * module, BARCODE.height);
    }
    left += width * module;
  });
  pdf.fill('black');
}

// One line that fills the width at most, however long the text.
function drawHeadline(pdf, text, top, largest) {
  pdf.font('bold').fontSize(largest);
  pdf.fontSize(
    Math.min(largest, (largest * (WIDTH - 1)) / pdf.widthOfString(text)),
  );
  pdf.text(text, MARGIN, top, { width: WIDTH, align: 'center' });
}

function drawDetail(pdf, text, top) {
  pdf
    .font('regular')
    .fontSize(12)
    .text(text.replace(/\s+/g, ' '), MARGIN, top, {
      width: WIDTH,
      height: 16,
      align: 'center',
      ellipsis: true,
    });
}

const drawRule = (pdf, top) => pdf.rect(MARGIN, top, WIDTH, 2).fill('black');

export function drawLabels({ number, pieces, weightLb, shipperName, agent }) {
  const [{ sbs: widths }] = bwip.raw({ bcid: 'code128', text: number });
  return drawPdf(`${number} labels`, pdf => {
    for (let piece = 1; piece <= pieces; piece += 1) {
      pdf.addPage({ size: PAGE, margin: 0 });
      drawHeadline(pdf, number, 22, 50);
      drawBarcode(pdf, widths);
      drawRule(pdf, 206);
      drawHeadline(pdf, agent.code, 218, 44);
      drawDetail(pdf, agent.name, 274);
      drawRule(pdf, 304);
      drawHeadline(pdf, `Piece ${piece} of ${pieces}`, 318, 30);
      drawDetail(pdf, `${weightLb} lb in all`, 368);
      drawDetail(pdf, shipperName ? `From ${shipperName}` : '', 388);
    }
  });
}
