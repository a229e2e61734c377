import { readSerial } from '../../rules/serials/readSerial.js';
import { examinePicture } from '../pictures/examine.js';

export const EXAMINATION = 'examination';

const distinct = values => [...new Set(values)];

/** Finds out whether an attachment is blurry, and which barcodes it shows. */
export const examinationWorker = ({ db, log }, files) => ({
  retryDelaysMs: [10_000, 300_000],

  async perform(id) {
    const attachment = await db
      .selectFrom('attachments')
      .select('fileKey')
      .where('id', '=', id)
      .executeTakeFirst();
    return attachment && examinePicture(files.pathOf(attachment.fileKey));
  },

  async succeeded(trx, { subjectId: id, result }) {
    if (!result) {
      return;
    }
    const readings = result.barcodes
      .map(({ value, symbology }) => readSerial(value, { symbology }))
      .filter(reading => reading.serial);
    const stillThere = await trx
      .updateTable('attachments')
      .set({
        blurry: Number(result.blurry),
        codes: JSON.stringify(distinct(readings.map(({ serial }) => serial))),
      })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirst();
    if (stillThere && readings.length > 0) {
      await trx
        .insertInto('attachmentCodes')
        .values(readings.map(({ key }) => ({ attachmentId: id, code: key })))
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  },

  failed(trx, { subjectId, error, final }) {
    if (final) {
      log.warn(`Attachment ${subjectId} stays unexamined: ${error.message}`);
    }
  },
});
