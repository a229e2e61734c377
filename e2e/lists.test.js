import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plantReceipt } from '../server/test/support/builders.js';
import { PASSWORD } from '../server/test/support/warehouse.js';
import { preparePreview } from './support/preview.js';
import { button, scrollTo, see, signIn, tap } from './support/steps.js';

const startWarehouse = await preparePreview();

const RECEIPTS = 45;

test('a list behind another screen keeps its place and mounts no more rows', async t => {
  const { warehouse, openPhone } = await startWarehouse(t);
  const agent = await warehouse.addAgent();
  for (let planted = 0; planted < RECEIPTS; planted++) {
    await plantReceipt(warehouse.db, { agentId: agent.id });
  }
  const phone = await openPhone();
  await signIn(phone, { email: agent.email, password: PASSWORD });
  await see(phone, `Pending (${RECEIPTS})`);

  await scrollTo(phone, /^WR1020/);
  await tap(phone, /^WR1020/);
  await see(phone, 'Pieces and weight');
  const rows = await phone.page.getByText(/^WR\d+$/).count();
  assert.ok(rows < RECEIPTS / 2, `${rows} rows are mounted`);

  await tap(phone, 'Back');
  const { y } = await button(phone, /^WR1020/).boundingBox();
  assert.ok(y > 0 && y < phone.page.viewportSize().height, `It is at ${y}`);
});
