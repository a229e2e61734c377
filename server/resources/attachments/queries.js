import { listed } from '../../db/lists.js';
import { precompiled } from '../../db/precompiled.js';
import { notFound } from '../../http/refusals/general.js';
import { isAdmin, selectVisible, staffOnly } from '../../http/scope.js';

const selectAttachments = (db, user) =>
  selectVisible(db, user, 'attachments')
    .innerJoin('users', 'users.id', 'attachments.uploadedBy')
    .selectAll('attachments')
    .select('users.displayName as uploaderName');

// The phone's time orders the pages, so one that needed a retry keeps its place.
const selectOfParents = role =>
  precompiled((db, slot) =>
    selectAttachments(db, { role, agentId: slot('agentId') })
      .where('attachments.parentType', '=', slot('parentType'))
      .where('attachments.parentId', 'in', listed(db, slot('parentIds')))
      .orderBy('attachments.createdAt')
      .orderBy('attachments.seq'),
  );

const OF_PARENTS = {
  admin: selectOfParents('admin'),
  agent: selectOfParents('agent'),
};

export const pagesOf = (db, { role, agentId }, parentType, parentIds) =>
  OF_PARENTS[role](db, {
    agentId,
    parentType,
    parentIds: JSON.stringify(parentIds),
  });

export const findAttachment = (db, user, id) =>
  selectAttachments(db, user)
    .where('attachments.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('attachment'));

export const mayDelete = (user, row) =>
  row.kind !== 'signature' && (isAdmin(user) || row.uploadedBy === user.id);

function uploaderFor(user, row) {
  if (row.uploadedBy === user.id) {
    return 'You';
  }
  return isAdmin(user) ? row.uploaderName : 'Warehouse';
}

export const presentAttachment = (user, row) => ({
  id: row.id,
  parentType: row.parentType,
  parentId: row.parentId,
  kind: row.kind,
  mime: row.mime,
  createdAt: row.createdAt,
  addedBy: uploaderFor(user, row),
  canDelete: mayDelete(user, row),
  blurry: row.blurry === null ? null : row.blurry === 1,
  codes: JSON.parse(row.codes),
  ...staffOnly(user, { uploadedBy: row.uploadedBy, fileKey: row.fileKey }),
});

/** A Map from each parent's id to its attachments in order, by one query. */
export async function attachmentsOf(db, user, parentType, parentIds) {
  const byParent = new Map(parentIds.map(id => [id, []]));
  for (const row of await pagesOf(db, user, parentType, parentIds)) {
    byParent.get(row.parentId).push(presentAttachment(user, row));
  }
  return byParent;
}
