// Tries outside photographs on the real server. Usage: node .ci/cases/photos.js CASES_FOLDER
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { readSerial } from '../../rules/serials/readSerial.js';
import { createReceipt } from '../../server/test/support/builders.js';
import { attach } from '../../server/test/support/pictures.js';
import { ok, openWarehouse } from '../../server/test/support/warehouse.js';

const read = name => readFileSync(path.join(process.argv[2], 'photos', name));
const { barcodes, exif } = JSON.parse(read('expected.json'));

const { admin, runJobs, close } = await openWarehouse();
after(close);

async function examined(file) {
  const { id } = await ok(attach(admin, await createReceipt(admin), { file }));
  await runJobs();
  return ok(admin.get(`/attachments/${id}`));
}

for (const { file, text, format, kind, typed = text } of barcodes) {
  test(`${file} is read for a lookup and as an attachment`, async () => {
    const { boxes, reading } = await ok(
      admin.upload('/lookup/photo', { file: read(file) }),
    );
    assert.deepEqual(
      boxes.map(box => [box.value, box.symbology]),
      text ? [[text, format]] : [],
    );

    // As the app would send it.
    const { codes, parentId } = await examined(
      await sharp(read(file)).jpeg({ quality: 70 }).toBuffer(),
    );
    assert.deepEqual(
      codes,
      text ? [readSerial(text, { symbology: format }).serial] : [],
    );
    if (kind === 'tracking') {
      assert.equal(reading.serial, readSerial(typed).serial);
      const { matches } = await ok(admin.get('/lookup', { value: typed }));
      assert.ok(
        matches.some(
          ({ how, record }) => how === 'photo' && record.id === parentId,
        ),
      );
    }
  });
}

const outlineOf = jpeg =>
  sharp(jpeg).resize(48, 32).greyscale().raw().toBuffer();

for (const { file } of exif) {
  test(`${file} is stored upright at 1600 x 1067, without metadata`, async () => {
    const { id, blurry } = await examined(read(file));
    const { bytes } = await admin.get(`/attachments/${id}/file`);
    const stored = await sharp(bytes).metadata();
    assert.deepEqual(
      [stored.width, stored.height, stored.exif],
      [1600, 1067, undefined],
    );
    assert.equal(blurry, false);

    // The pictures differ only in the digit that each one shows.
    const upright = await outlineOf(
      read(exif.find(one => one.orientation === 1).file),
    );
    const gaps = [...(await outlineOf(bytes))].map((level, at) =>
      Math.abs(level - upright[at]),
    );
    assert.ok(gaps.reduce((sum, gap) => sum + gap) / gaps.length < 3);
  });
}
