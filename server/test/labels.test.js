import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inflateSync } from 'node:zlib';
import sharp from 'sharp';
import { createReceipt } from './support/builders.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

// The rectangles of the first page as a 203 dpi printer would draw them; bars are rectangles.
function printed(pdf) {
  const start = pdf.indexOf('stream\n') + 'stream\n'.length;
  const drawing = inflateSync(
    pdf.subarray(start, pdf.indexOf('endstream')),
  ).toString();
  const bars = [...drawing.matchAll(/(\S+) (\S+) (\S+) (\S+) re/g)].map(
    ([, x, y, width, height]) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="812" height="1218" viewBox="0 0 288 432">${bars}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
}

test('a receipt gives a 4 x 6 in label for each piece, whose barcode opens it', async t => {
  const { admin, addAgent } = await warehouseFor(t);
  const receipt = await createReceipt(admin, {
    pieces: 3,
    shipperName: 'Sample Señal\n'.repeat(9),
  });
  const { bytes, headers } = await admin.get(
    `/receipts/${receipt.id}/label.pdf`,
  );
  assert.equal(headers['content-type'], 'application/pdf');
  assert.deepEqual(
    bytes.toString('latin1').match(/(?<=MediaBox ).*/g),
    Array(3).fill('[0 0 288 432]'),
  );

  const { matches } = await ok(
    admin.upload('/lookup/photo', { file: await printed(bytes) }),
  );
  assert.deepEqual(
    [matches[0].how, matches[0].record.id],
    ['exact', receipt.id],
  );
  await refused(
    (await addAgent()).get(`/receipts/${receipt.id}/label.pdf`),
    404,
  );
});
