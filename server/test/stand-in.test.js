import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plantReceipt, RECEIPT } from './support/builders.js';
import { startStandIn } from './support/stand-in.js';

test('each switch fakes its fault, and a lost answer still does the work', async t => {
  const { url, switches, warehouse, close } = await startStandIn();
  t.after(close);
  const post = (address, body) =>
    fetch(`${url}${address}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${warehouse.admin.accessToken}`,
      },
      body: JSON.stringify(body),
    });
  const outcome = answer =>
    answer.then(
      ({ status, headers }) => `${status} ${headers.has('cargo-tracker')}`,
      () => 'no answer',
    );

  for (const [name, expected] of [
    ['offline', 'no answer'],
    ['portal', '200 false'],
    ['badGateway', '502 false'],
    ['serverError', '500 true'],
    ['unauthorized', '401 true'],
    ['loseAnswer', 'no answer'],
  ]) {
    await post('/stand-in/switches', { [name]: 1 });
    assert.equal(await outcome(post('/receipts', RECEIPT)), expected, name);
  }
  assert.equal(
    (await (await post('/receipts', RECEIPT)).json()).number,
    'WR1002',
  );

  const { id } = await plantReceipt(warehouse.db, {
    status: 'InstructionGiven',
  });
  switches.set({ conflict: true });
  const conflict = await post(`/receipts/${id}/transition`, {
    status: 'Missing',
  });
  assert.deepEqual(
    [conflict.status, (await conflict.json()).current.id],
    [409, id],
  );
});
