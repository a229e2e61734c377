const MOST_RECEIPTS = 20;

/**
 * Receipts whose documents or dock photos show a barcode with one of these
 * keys (see readSerial), newest picture first. For admins: it is not scoped.
 */
export async function receiptIdsShowing(db, keys) {
  const pictures = await db
    .selectFrom('attachmentCodes')
    .innerJoin('attachments', 'attachments.id', 'attachmentCodes.attachmentId')
    .leftJoin('movements', 'movements.id', 'attachments.parentId')
    .select(['parentType', 'parentId', 'movements.receiptId'])
    .where('attachmentCodes.code', 'in', keys)
    .where(eb =>
      eb('parentType', '=', 'receipt').or(
        'movements.receiptId',
        'is not',
        null,
      ),
    )
    .orderBy('attachments.seq', 'desc')
    .limit(MOST_RECEIPTS)
    .execute();
  const receiptIds = pictures.map(({ parentType, parentId, receiptId }) =>
    parentType === 'receipt' ? parentId : receiptId,
  );
  return [...new Set(receiptIds)];
}
