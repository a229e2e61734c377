import { precompiled } from '../../db/precompiled.js';

const MOST_RECEIPTS = 20;

const selectShowing = precompiled((db, slot) =>
  db
    .selectFrom('attachmentCodes')
    .innerJoin('attachments', 'attachments.id', 'attachmentCodes.attachmentId')
    .leftJoin('movements', 'movements.id', 'attachments.parentId')
    .select(['parentType', 'parentId', 'movements.receiptId'])
    .where('attachmentCodes.code', '=', slot('key'))
    .where(eb =>
      eb('parentType', '=', 'receipt').or(
        'movements.receiptId',
        'is not',
        null,
      ),
    )
    .orderBy('attachments.seq', 'desc')
    .limit(MOST_RECEIPTS),
);

/**
 * Receipts whose documents or dock photos show a barcode with this key
 * (see readSerial), newest picture first. For admins: it is not scoped.
 */
export async function receiptIdsShowing(db, key) {
  const pictures = await selectShowing(db, { key });
  const receiptIds = pictures.map(({ parentType, parentId, receiptId }) =>
    parentType === 'receipt' ? parentId : receiptId,
  );
  return [...new Set(receiptIds)];
}
