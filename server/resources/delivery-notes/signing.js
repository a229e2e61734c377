import { among } from '../../db/lists.js';
import { statusChanged } from '../../http/refusals/receipts.js';
import {
  coveredReceiptChanged,
  noteEdited,
  noteEmpty,
  noteStepNotAllowed,
  signedElsewhere,
} from '../../http/refusals/shipping.js';
import { recordMovement } from '../movements/record.js';
import { requireSignature } from '../movements/signing.js';
import { changeStatus } from '../receipts/change-status.js';
import { getNote, lockNote, receiptsWithIds } from './view.js';

// Drafts may share a receipt, but only one signed note can await its delivery.
export async function refuseSignedElsewhere(trx, receiptIds) {
  const taken = await trx
    .selectFrom('deliveryNoteReceipts')
    .innerJoin('deliveryNotes', 'deliveryNotes.id', 'deliveryNoteId')
    .innerJoin('receipts', 'receipts.id', 'receiptId')
    .select('receipts.number as receiptNumber')
    .select('deliveryNotes.number as noteNumber')
    .where(among(trx, 'receiptId', receiptIds))
    .where('deliveryNotes.status', '=', 'Signed')
    .executeTakeFirst();
  if (taken) {
    throw signedElsewhere(taken);
  }
}

const sorted = ids => ids.toSorted().join();

async function lockForStep(trx, user, input, allowedStatuses) {
  const { id, fromStatus, fromReceiptIds } = input;
  const note = await lockNote(trx, id);
  if (fromStatus && fromStatus !== note.status) {
    throw statusChanged(await getNote(trx, user, note));
  }
  // Nobody is held to have signed for receipts that they were not shown.
  if (fromReceiptIds && sorted(fromReceiptIds) !== sorted(note.receiptIds)) {
    throw noteEdited(await getNote(trx, user, note));
  }
  if (!allowedStatuses.includes(note.status)) {
    throw noteStepNotAllowed(note);
  }
  if (!note.receiptIds.length) {
    throw noteEmpty(note);
  }
  return note;
}

// A signed note cannot be edited, so it would be stuck for good behind a
// receipt that has since been handed over by itself. That one is left as it is.
async function receiptsToDeliver(trx, user, note) {
  const receipts = (await receiptsWithIds(trx, user, note.receiptIds)).filter(
    ({ status }) => note.status === 'Draft' || status !== 'Delivered',
  );
  const changed = receipts.find(({ status }) => status !== 'Shipped');
  if (changed) {
    throw coveredReceiptChanged(changed, await getNote(trx, user, note));
  }
  return receipts;
}

// Moves the note on, with one movement of its own, and answers it as it is then.
async function advance(trx, user, note, status, input) {
  const { movementId, signer, lat, lon, emailAgent } = input;
  const changes = { status, signerName: note.signerName ?? signer };
  await trx
    .updateTable('deliveryNotes')
    .set(changes)
    .where('id', '=', note.id)
    .execute();
  await recordMovement(trx, user, {
    id: movementId,
    type: status === 'Signed' ? 'NoteSigned' : 'Delivered',
    deliveryNoteId: note.id,
    fromStatus: note.status,
    toStatus: status,
    signer: signer ?? note.signerName,
    lat,
    lon,
    email: emailAgent && { template: 'deliveryNote', agentId: note.agentId },
  });
  return { ...note, ...changes };
}

async function sign(trx, user, draft, input) {
  await refuseSignedElsewhere(trx, draft.receiptIds);
  await requireSignature(trx, user, input);
  return advance(trx, user, draft, 'Signed', input);
}

export async function signNote(trx, user, input) {
  const note = await lockForStep(trx, user, input, ['Draft']);
  await receiptsToDeliver(trx, user, note);
  await sign(trx, user, note, input);
  return getNote(trx, user, note);
}

const signingOf = (trx, deliveryNoteId) =>
  trx
    .selectFrom('movements')
    .select('id')
    .where(eb => eb.and({ deliveryNoteId, type: 'NoteSigned' }))
    .executeTakeFirstOrThrow();

export async function deliverNote(trx, user, input) {
  const { emailAgent, movementId, ...handOver } = input;
  const note = await lockForStep(trx, user, input, ['Draft', 'Signed']);
  const receipts = await receiptsToDeliver(trx, user, note);
  const isDraft = note.status === 'Draft';
  const signed = isDraft
    ? await sign(trx, user, note, { ...handOver, movementId })
    : note;

  const signing = await signingOf(trx, note.id);
  for (const receipt of receipts) {
    await changeStatus(trx, user, receipt, {
      status: 'Delivered',
      signer: signed.signerName,
      signedMovementId: signing.id,
      deliveryNoteId: note.id,
      lat: input.lat,
      lon: input.lon,
    });
  }
  await advance(trx, user, signed, 'Delivered', {
    ...handOver,
    emailAgent,
    movementId: isDraft ? undefined : movementId,
  });
  return getNote(trx, user, note);
}
