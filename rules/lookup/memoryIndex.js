import { readSerial } from '../serials/readSerial.js';
import { searchTextOf } from './lookUp.js';

// Endings are grouped by this many characters, the fewest that lookup asks for.
const ENDING = 4;

function addTo(map, key, value) {
  if (map.has(key)) {
    map.get(key).push(value);
  } else {
    map.set(key, [value]);
  }
}

// `[key, searchText]` for each number of a tracking. The feed brings them ready-made.
const entriesOf = tracking =>
  tracking.entries ??
  [tracking.serial, ...tracking.alsoSerials].map(serial => {
    const reading = readSerial(serial);
    return [reading.key, searchTextOf(reading)];
  });

// A tracking without the server's `seq` is still in the queue, and so among the newest.
const QUEUED = 2 ** 40;

// Neighbours in age share a block, whose joined text is searched in one call.
const BLOCK = 128;

function addToBlocks(blocks, entry) {
  const place = Math.floor(entry.order / BLOCK);
  let at = blocks.length;
  while (blocks[at - 1]?.place > place) {
    at -= 1;
  }
  if (blocks[at - 1]?.place !== place) {
    blocks.splice(at, 0, { place, entries: [], text: '' });
    at += 1;
  }
  const block = blocks[at - 1];
  block.entries.push(entry);
  block.text += ` ${entry.text}`;
}

/*
 * An index for `lookUp` over records in memory. `put` adds or replaces a record, and `describe` turns
 * a stored tracking into the record that a match carries.
 */
export function createMemoryIndex({ describe = tracking => tracking } = {}) {
  const receipts = new Map();
  const trackings = new Map();
  const blocks = [];
  const byKey = new Map();
  const byEnding = new Map();
  let queued = 0;

  const isCurrent = entry => trackings.get(entry.id)?.entries.includes(entry);

  function newest(found, limit) {
    const ids = found
      .filter(isCurrent)
      .sort((a, b) => b.order - a.order)
      .map(entry => entry.id);
    return [...new Set(ids)]
      .slice(0, limit)
      .map(id => describe(trackings.get(id).record));
  }

  function putTracking(record) {
    const known = trackings.get(record.id)?.entries ?? [];
    const own = entriesOf(record).map(([key, text]) => {
      const kept = known.find(entry => entry.key === key);
      if (kept) {
        return kept;
      }
      const order = record.seq ?? QUEUED + queued++;
      const entry = { id: record.id, key, text, order };
      addToBlocks(blocks, entry);
      addTo(byKey, key, entry);
      addTo(byEnding, text.slice(-ENDING), entry);
      return entry;
    });
    trackings.set(record.id, { record, entries: own });
  }

  // Twice the limit leaves room for boxes that match by two numbers.
  function trackingsContaining(term, limit) {
    const found = [];
    for (
      let at = blocks.length - 1;
      at >= 0 && found.length < limit * 2;
      at -= 1
    ) {
      const block = blocks[at];
      if (block.text.includes(term)) {
        found.push(
          ...block.entries.filter(
            entry => entry.text.includes(term) && isCurrent(entry),
          ),
        );
      }
    }
    return newest(found, limit);
  }

  function receiptsNumbered(number) {
    const found = [];
    receipts.forEach(receipt => {
      if (receipt.number === number || receipt.tempCode === number) {
        found.push(receipt);
      }
    });
    return found;
  }

  // The lowest numbers, without sorting the thousands that start with WR1.
  function receiptsStarting(start, limit) {
    const lowest = [];
    receipts.forEach(receipt => {
      const { number } = receipt;
      if (number?.startsWith(start) && !(lowest[limit - 1]?.number < number)) {
        lowest.push(receipt);
        lowest.sort((a, b) => (a.number < b.number ? -1 : 1)).splice(limit);
      }
    });
    return lowest;
  }

  return {
    putTracking,
    putReceipt: receipt => receipts.set(receipt.id, receipt),
    removeTracking: id => trackings.delete(id),
    removeReceipt: id => receipts.delete(id),
    tracking: id => trackings.get(id)?.record,
    receipt: id => receipts.get(id),

    receiptsNumbered,
    receiptsStarting,
    // Only the server has examined the pictures.
    receiptsPicturing: () => [],
    trackingsWithKey: key => newest(byKey.get(key) ?? []),
    trackingsEnding: (endings, limit) =>
      newest(
        endings.flatMap(ending =>
          (byEnding.get(ending.slice(-ENDING)) ?? []).filter(entry =>
            entry.text.endsWith(ending),
          ),
        ),
        limit,
      ),
    trackingsContaining,
  };
}
