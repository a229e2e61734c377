import { statusAfterReassigning } from '../../../rules/statuses';
import { volumeCuFt } from '../../../rules/volume';
import { newId } from '../../device/ids';
import { applyEffect, changed, created } from '../../store/queue/effects';
import { agentSummary } from '../agents';
import { paths } from '../http/paths';
import { receiptName, statusEffect } from './index';
import { knownTracking, linkEffect } from '../trackings';

// Nothing that handwriting confuses: no 0 or O, no 1 or I. With 32 characters,
// each of the id's last bytes, which are random, picks among them evenly.
const CODE_CHARACTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const tempCodeFrom = id =>
  `NEW-${id
    .slice(-8)
    .replace(/../g, byte => CODE_CHARACTERS[parseInt(byte, 16) % 32])}`;

const linkEffects = (ids, receipt) =>
  ids
    .map(knownTracking)
    .filter(Boolean)
    .map(tracking => linkEffect(tracking, receipt));

const linkedBy = effects =>
  effects.map(effect => applyEffect(effect.before, effect));

/** Gives the write, and the receipt as later writes in its batch will find it. */
export function createReceipt({ trackingIds, ...details }) {
  const id = newId();
  const named = { ...details, id, tempCode: tempCodeFrom(id) };
  const receipt = {
    ...named,
    agent: agentSummary(details.agentId),
    volumeCuFt: volumeCuFt(details),
    status: 'Registered',
    createdAt: new Date().toISOString(),
    instruction: null,
    attachments: [],
  };
  const links = linkEffects(trackingIds, receipt);
  const write = {
    title: `Create ${receipt.tempCode}`,
    requests: [{ url: paths.receipts(), data: { ...named, trackingIds } }],
    effects: [
      created('receipt', { ...receipt, trackings: linkedBy(links) }),
      ...links,
    ],
    needs: trackingIds,
  };
  return { receipt, write };
}

/** The trackings to link and to take off go by id; the others stay. */
export function editReceipt(receipt, { added, dropped, ...changes }) {
  const links = linkEffects(added, receipt);
  return {
    title: `Edit ${receiptName(receipt)}`,
    requests: [
      {
        method: 'patch',
        url: paths.receipts(receipt.id),
        data: { ...changes, addTrackingIds: added, removeTrackingIds: dropped },
      },
    ],
    effects: [
      changed('receipt', receipt, {
        set: { ...changes, volumeCuFt: volumeCuFt({ ...receipt, ...changes }) },
        add: { trackings: linkedBy(links) },
        remove: { trackings: dropped },
      }),
      ...links,
      ...linkEffects(dropped, null),
    ],
    needs: added,
  };
}

export function reassignReceipt(receipt, { agentId, note }) {
  const agent = agentSummary(agentId);
  return {
    title: `Reassign ${receiptName(receipt)} to ${agent.code}`,
    requests: [
      { url: paths.receipts(receipt.id, 'reassign'), data: { agentId, note } },
    ],
    effects: [
      statusEffect(receipt, {
        status: statusAfterReassigning(receipt),
        note,
        set: {
          agentId,
          agent,
          ...(receipt.instruction && { instruction: null }),
          ...(receipt.status === 'Packed' && { dispatchId: null }),
        },
      }),
    ],
    needs: [receipt.dispatchId].filter(Boolean),
  };
}
