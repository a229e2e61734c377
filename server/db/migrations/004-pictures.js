import { tablesOf } from '../tables.js';

export async function up(db) {
  const { table, records, index } = tablesOf(db);

  // Both are null until the picture is examined. `codes` is a JSON array.
  await db.schema
    .alterTable('attachments')
    .addColumn('blurry', 'integer')
    .execute();
  await db.schema
    .alterTable('attachments')
    .addColumn('codes', 'text')
    .execute();
  await index('attachments', ['fileKey'], { unique: true });

  // `code` is the key of a barcode's serial, which is what lookup compares.
  await table('attachmentCodes', {
    attachmentId: 'text not null references attachments (id) on delete cascade',
    code: 'text not null',
  });
  await index('attachmentCodes', ['attachmentId', 'code'], { unique: true });
  await index('attachmentCodes', ['code']);

  await records('attachmentDeletions', {
    attachmentId: 'text not null',
    parentType: 'text not null',
    parentId: 'text not null',
    kind: 'text not null',
    uploadedBy: 'text not null references users (id)',
    uploadedAt: 'text not null',
    deletedBy: 'text not null references users (id)',
    deletedAt: 'text not null',
  });
  await index('attachmentDeletions', ['parentId', 'seq']);
}
