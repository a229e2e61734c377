import { MAX_ATTACHMENTS } from '../../../rules/limits.js';
import { said } from '../../../rules/statuses.js';
import { happenedAt } from '../../clock.js';
import { insertRecord } from '../../db/records.js';
import { wrongRole } from '../../http/refusals/general.js';
import {
  alreadySigned,
  attachmentsFull,
} from '../../http/refusals/pictures.js';
import { isAdmin } from '../../http/scope.js';
import { EXAMINATION } from '../../jobs/examination.js';
import { enqueueJob } from '../../jobs/runner.js';
import { acceptPhoto, acceptSignature } from '../../pictures/accept.js';
import { isRecorded } from '../movements/record.js';
import { lockKeys } from '../../db/locks.js';
import { filesOf } from './files.js';
import { findParent } from './parents.js';
import { presentAttachment } from './queries.js';

const OPEN_TO_AGENTS = ['receipt', 'invoice'];

/** A signature is not examined. */
const NOTHING_SEEN = { blurry: 0, codes: '[]' };

async function checkParent(db, user, { parentType, parentId }) {
  if (!isAdmin(user) && !OPEN_TO_AGENTS.includes(parentType)) {
    throw wrongRole('admin');
  }
  // A movement's pictures may arrive before the movement does.
  if (parentType !== 'movement') {
    await findParent(db, user, parentType, parentId);
  }
}

/** Checks the picture and puts it on disk, ahead of `recordAttachment`. */
export async function storePicture(db, user, { file, ...fields }, { app }) {
  await checkParent(db, user, fields);
  const accept = fields.kind === 'signature' ? acceptSignature : acceptPhoto;
  return { ...fields, fileKey: await filesOf(app).write(await accept(file)) };
}

/** Racing uploads count in turn, each seeing those that were committed. */
async function refuseOneTooMany(trx, { parentType, parentId }) {
  await lockKeys(trx, [parentId]);
  const attachments = await trx
    .selectFrom('attachments')
    .select('id')
    .where(eb => eb.and({ parentType, parentId }))
    .execute();
  if (attachments.length > MAX_ATTACHMENTS) {
    throw attachmentsFull(said(parentType));
  }
}

export async function recordAttachment(trx, user, picture) {
  const isSignature = picture.kind === 'signature';
  const row = await insertRecord(trx, 'attachments', {
    ...picture,
    ...(isSignature && NOTHING_SEEN),
    mime: 'image/jpeg',
    uploadedBy: user.id,
    uploaderAgentId: user.agentId,
    createdAt: happenedAt(user),
  });
  await refuseOneTooMany(trx, row);
  if (!isSignature) {
    await enqueueJob(trx, EXAMINATION, row.id);
  } else if (await isRecorded(trx, row.parentId)) {
    throw alreadySigned();
  }
  return presentAttachment(user, row);
}
