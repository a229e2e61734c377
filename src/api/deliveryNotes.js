import { changed, created } from '../store/queue/effects';
import { paths } from './http/paths';
import { useRecord } from './cache/queries';
import { statusEffect } from './receipts';
import { waitingMovement } from './receipts/waitingMovement';
import { fetchWorkList, useWorkList } from './cache/workList';

const NO_LISTS = { receiptIds: [], receipts: [], movements: [] };

const NOTES = {
  type: 'deliveryNote',
  path: paths.deliveryNotes,
  lastStatus: 'Delivered',
};

export const UNDELIVERED = 'Draft,Signed';

export const useDeliveryNotes = status => useWorkList(NOTES, status);

export const fetchNotesAhead = () => fetchWorkList(NOTES, UNDELIVERED);

export const useDeliveryNote = id =>
  useRecord({
    type: 'deliveryNote',
    id,
    url: paths.deliveryNotes(id),
    empty: NO_LISTS,
  });

/** A note made offline has no number until the server gives it one. */
export const noteName = ({ number }) => number ?? 'New note';

const inSentence = ({ number, agent }) =>
  number ?? `the note for ${agent.code}`;

const covering = receipts => ({
  agentId: receipts[0].agentId,
  agent: receipts[0].agent,
  receiptIds: receipts.map(({ id }) => id),
  receipts,
});

export function createNote(id, receipts) {
  const cover = covering(receipts);
  const { agent, receiptIds } = cover;
  const createdAt = new Date().toISOString();
  return {
    title: `New delivery note for ${agent.code}`,
    requests: [{ url: paths.deliveryNotes(), data: { id, receiptIds } }],
    effects: [
      created('deliveryNote', { id, ...cover, status: 'Draft', createdAt }),
    ],
    needs: receiptIds,
  };
}

export function editNote(note, receipts) {
  const cover = covering(receipts);
  const { receiptIds } = cover;
  return {
    title: `Edit ${inSentence(note)}`,
    requests: [
      {
        method: 'patch',
        url: paths.deliveryNotes(note.id),
        data: { receiptIds },
      },
    ],
    effects: [changed('deliveryNote', note, { set: cover })],
    needs: receiptIds,
  };
}

/** The note's own history rows, newest first. A draft is signed on the way. */
function movementsTo(status, note, { movementId, signer }) {
  return [
    status === 'Delivered' && waitingMovement(note, status, { signer }),
    note.status === 'Draft' &&
      waitingMovement(note, 'Signed', { id: movementId, signer }),
  ].filter(Boolean);
}

/** Takes a note to Signed or Delivered. A draft needs `handOver` to be signed. */
export function advanceNote(note, status, handOver) {
  const delivers = status === 'Delivered';
  const signer = note.signerName ?? handOver.signer;
  const { receiptIds } = note;
  const delivered = note.receipts.filter(
    receipt => delivers && receipt.status !== 'Delivered',
  );
  return {
    title: `${delivers ? 'Deliver' : 'Sign'} ${inSentence(note)}`,
    requests: [
      {
        url: paths.deliveryNotes(note.id, delivers ? 'deliver' : 'sign'),
        data: {
          ...handOver,
          fromStatus: note.status,
          fromReceiptIds: receiptIds,
        },
      },
    ],
    effects: [
      changed('deliveryNote', note, {
        set: { status, signerName: signer, receiptIds },
        add: { movements: movementsTo(status, note, { ...handOver, signer }) },
      }),
      ...delivered.map(receipt => statusEffect(receipt, { status, signer })),
    ],
    needs: receiptIds,
  };
}
