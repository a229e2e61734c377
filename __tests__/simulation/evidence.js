// What the server's own records say became of each action.

async function listAll(admin, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await admin.get(
      `${path}?limit=200${cursor && `&cursor=${cursor}`}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  }
  return key => groups.get(key) ?? [];
}

/** Gives `tracesOf(action, wasSent)`: the records that show it to have happened. */
export async function gatherEvidence(admin, invoice) {
  const [movements, receipts, trackings, dispatches] = await Promise.all(
    ['/movements', '/receipts', '/trackings', '/dispatches'].map(path =>
      listAll(admin, path),
    ),
  );
  const { payments } = await admin.get(`/invoices/${invoice.id}`);
  const attachments = movements.flatMap(movement => movement.attachments);
  for (const { id } of receipts) {
    attachments.push(...(await admin.get(`/receipts/${id}`)).attachments);
  }

  const withId = groupBy(
    [...movements, ...receipts, ...dispatches, ...payments, ...attachments],
    record => record.id,
  );
  const withSerial = groupBy(trackings, tracking => tracking.serial);
  // By time too: a receipt can be corrected out of a dispatch and packed again.
  const packed = groupBy(
    movements.filter(movement => movement.type === 'Packed'),
    ({ dispatchId, receiptId, at }) => `${dispatchId} ${receiptId} ${at}`,
  );

  return function tracesOf({ requests, at }, wasSent) {
    const { url, data } = requests[requests.length - 1];
    const [, resource, id, verb] = url.split('/');
    const dispatchWhen = test =>
      withId(id).filter(({ status }) => test(status));
    // A second scan of a box leaves no trace of its own, and no second record.
    if (resource === 'trackings' && wasSent) {
      return withSerial(data.serial);
    }
    const traces = {
      receipts: () => packed(`${id} ${data.receiptId} ${at}`),
      close: () => dispatchWhen(status => status !== 'Open'),
      dispatch: () => dispatchWhen(status => status === 'Dispatched'),
    };
    return traces[verb]?.() ?? withId(data.movementId ?? data.id);
  };
}

function faultOfWaiting(traces, { action, disk }) {
  if (action.requests.some(({ file }) => file && !disk.files.has(file.name))) {
    return 'lost a picture';
  }
  // After five 500s nobody knows; Reapply then sends the same key.
  const mayBeDone = action.refusal?.status === 500;
  return traces.length > 0 && !mayBeDone && 'waits, though it was done';
}

function faultOfSent(traces, { author }, lastArrivals) {
  if (traces.length !== 1) {
    return `happened ${traces.length} times`;
  }
  const [{ userId, receiptId, recordedAt, signer, attachments }] = traces;
  if (!recordedAt) {
    return false;
  }
  const chain = `${author.id} ${receiptId}`;
  const overtook = recordedAt < lastArrivals.get(chain);
  const signatures = attachments.filter(({ kind }) => kind === 'signature');
  lastArrivals.set(chain, recordedAt);
  return (
    (userId !== author.id && 'went as someone else') ||
    (overtook && 'arrived out of order') ||
    (signatures.length !== (signer ? 1 : 0) && 'has the wrong signatures')
  );
}

/** What went wrong with the `saved` actions, given those still `waiting` by id. */
export function faultsIn(saved, waiting, tracesOf) {
  const lastArrivals = new Map();
  return saved.flatMap(action => {
    const left = waiting.get(action.id);
    const traces = tracesOf(action, !left);
    const fault = left
      ? faultOfWaiting(traces, left)
      : faultOfSent(traces, action, lastArrivals);
    return fault ? `${action.title} ${fault}` : [];
  });
}
