import {
  receiptFromRow,
  trackingFromRow,
} from '../../../rules/lookup/feedRows';
import { createMemoryIndex } from '../../../rules/lookup/memoryIndex';
import { withEffects } from '../queue/effects';

const FROM_ROW = { receipt: receiptFromRow, tracking: trackingFromRow };

/** A receipt as a tracking names it. */
export const receiptSummary = ({
  id,
  number,
  tempCode,
  status,
  location,
  agent,
}) => ({ id, number, tempCode, status, location, agent });

const sameEffects = (a, b) =>
  a?.length === b.length && a.every(({ set }, at) => set === b[at].set);

/** The server's receipts and trackings in memory, with queued work laid over them. */
export function createCatalogue() {
  const agents = new Map();
  const records = { receipt: new Map(), tracking: new Map() };
  // For each record that queued work touches: the server's own, and the effects shown.
  const overlaid = { receipt: new Map(), tracking: new Map() };

  const describeReceipt = receipt =>
    receipt && {
      ...receipt,
      agent: agents.get(receipt.agentId) ?? receipt.agent,
    };

  function describeTracking({ entries: _, ...tracking }) {
    const receipt = describeReceipt(records.receipt.get(tracking.receiptId));
    return {
      ...tracking,
      receipt: receipt ? receiptSummary(receipt) : (tracking.receipt ?? null),
    };
  }

  const memory = createMemoryIndex({ describe: describeTracking });
  const PUT = { receipt: memory.putReceipt, tracking: memory.putTracking };
  const REMOVE = {
    receipt: memory.removeReceipt,
    tracking: memory.removeTracking,
  };

  function show(type, id, record) {
    if (record && !record.hidden) {
      records[type].set(id, record);
      PUT[type](record);
    } else {
      records[type].delete(id);
      REMOVE[type](id);
    }
  }

  /** Takes the server's word on a record; no `row` means that it is gone. */
  function take(type, id, row) {
    if (type === 'agent') {
      agents.set(id, { id, code: row[1], name: row[2] });
    } else if (overlaid[type].has(id)) {
      overlaid[type].set(id, { original: row && FROM_ROW[type](row) });
    } else {
      show(type, id, row && FROM_ROW[type](row));
    }
  }

  function overlay(type, effectsById) {
    overlaid[type].forEach(({ original }, id) => {
      if (!effectsById.has(id)) {
        overlaid[type].delete(id);
        show(type, id, original);
      }
    });
    effectsById.forEach((effects, id) => {
      const shown = overlaid[type].get(id) ?? {
        original: records[type].get(id),
      };
      if (!sameEffects(shown.effects, effects)) {
        overlaid[type].set(id, { original: shown.original, effects });
        // Without `entries`, the index reads the serials afresh.
        const record = withEffects(shown.original, effects);
        const reread = type === 'tracking' && {
          alsoSerials: record?.alsoSerials ?? [],
          entries: undefined,
        };
        show(type, id, record && { ...record, ...reread });
      }
    });
  }

  const DESCRIBE = { receipt: describeReceipt, tracking: describeTracking };

  return {
    take,
    overlay,
    /** What `lookUp` searches. */
    index: {
      ...memory,
      receiptsNumbered: number =>
        memory.receiptsNumbered(number).map(describeReceipt),
      receiptsStarting: (start, limit) =>
        memory.receiptsStarting(start, limit).map(describeReceipt),
    },
    find: (type, id) =>
      records[type].has(id) ? DESCRIBE[type](records[type].get(id)) : undefined,
    /** Bare records, so that going through all of them stays quick. */
    all: type => [...records[type].values()],
  };
}
