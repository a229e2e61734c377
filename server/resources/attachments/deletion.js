import { now } from '../../clock.js';
import { insertRecord } from '../../db/records.js';
import { pageOf, whereGiven } from '../../http/paging.js';
import { notFound } from '../../http/refusals/general.js';
import { notTheUploader, signatureKept } from '../../http/refusals/pictures.js';
import { filesOf } from './files.js';
import { findAttachment, mayDelete } from './queries.js';

/** Marks the file first, so that a kill after the commit leaves no orphan. */
export async function prepareDeletion(db, user, { id }, { app }) {
  const attachment = await findAttachment(db, user, id);
  if (!mayDelete(user, attachment)) {
    throw attachment.kind === 'signature' ? signatureKept() : notTheUploader();
  }
  await filesOf(app).unsettle(attachment.fileKey);
  return attachment;
}

export async function deleteAttachment(trx, user, attachment) {
  await trx
    .deleteFrom('attachments')
    .where('id', '=', attachment.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('attachment'));
  await insertRecord(trx, 'attachmentDeletions', {
    attachmentId: attachment.id,
    parentType: attachment.parentType,
    parentId: attachment.parentId,
    kind: attachment.kind,
    uploadedBy: attachment.uploadedBy,
    uploadedAt: attachment.createdAt,
    deletedBy: user.id,
    deletedAt: now(),
  });
}

const presentDeletion = row => ({
  id: row.id,
  attachmentId: row.attachmentId,
  parentType: row.parentType,
  parentId: row.parentId,
  kind: row.kind,
  uploadedBy: row.uploadedBy,
  uploadedAt: row.uploadedAt,
  deletedBy: row.deletedBy,
  deletedAt: row.deletedAt,
});

export const listDeletions = (db, user, { parentId, ...page }) =>
  pageOf(
    db
      .selectFrom('attachmentDeletions')
      .selectAll()
      .$call(whereGiven({ parentId })),
    page,
    { by: ['seq'], present: rows => rows.map(presentDeletion) },
  );
