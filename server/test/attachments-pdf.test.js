import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawPdf } from '../pdf/draw.js';
import { createReceipt } from './support/builders.js';
import { attach, plainJpeg, plantInvoice } from './support/pictures.js';
import { ok, refused, warehouseFor } from './support/warehouse.js';

const pageSizesOf = pdf =>
  pdf.toString('latin1').match(/(?<=\/MediaBox \[0 0 )\d+ \d+/g);

test('documents.pdf holds each page as stored, in order', async t => {
  const { admin, addAgent, db } = await warehouseFor(t);
  const agent = await addAgent();
  const parents = {
    receipt: await createReceipt(admin, { agentId: agent.id }),
    invoice: await plantInvoice(db, agent),
  };
  const files = [
    await plainJpeg(300, 400, 'red'),
    await plainJpeg(400, 300, 'green'),
    await plainJpeg(30, 1600, 'blue'),
  ];
  for (const [parentType, parent] of Object.entries(parents)) {
    const path = `/${parentType}s/${parent.id}/documents.pdf`;
    await refused(agent.get(path), 422, 'no_documents');
    for (const file of files) {
      await ok(attach(agent, parent, { parentType, file }));
    }

    const { headers, bytes } = await agent.get(path);
    assert.equal(headers['content-type'], 'application/pdf');
    assert.equal(
      headers['content-disposition'],
      `inline; filename="${parent.number}-documents.pdf"`,
    );
    assert.deepEqual(pageSizesOf(bytes), ['612 792', '792 612', '612 792']);
    const [first, second, third] = files.map(file => bytes.indexOf(file));
    assert.ok(first > 0 && second > first && third > second);
  }
});

test('a PDF embeds its font, and takes any name', async () => {
  const pdf = await drawPdf('李明 (x)', doc =>
    doc.addPage().font('bold').text('Łukasz Peña 李明 📦'),
  );
  assert.match(
    pdf.toString('latin1'),
    /DejaVuSans-Bold[^]*\/FontFile2[^]*%%EOF/,
  );
});
