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

/** Gives `tracesOf(action)`: the records that show it to have happened. */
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

  return function tracesOf({ requests, at }) {
    const { url, data } = requests[requests.length - 1];
    const [, resource, id, verb] = url.split('/');
    const dispatchWhen = test =>
      withId(id).filter(({ status }) => test(status));
    if (resource === 'trackings') {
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
