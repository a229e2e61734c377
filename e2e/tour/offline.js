// The end of the staff's tour: work saved offline, which a colleague overtakes.
import { SAMPLE_ADMIN, SAMPLE_PASSWORD } from '../../server/demo/accounts.js';
import { ok } from '../../server/test/support/caller.js';
import { signInOver } from '../../server/test/support/over-http.js';
import { choosing, typing } from './moves.js';
import { dialog, state, stop } from './walk.js';

async function colleagueLocatesIt({ page }) {
  const server = { url: new URL(page.url()).origin };
  const colleague = await signInOver(
    server,
    SAMPLE_ADMIN.email,
    SAMPLE_PASSWORD,
  );
  const { items } = await ok(colleague.get('/receipts?status=Missing'));
  const found = { status: 'Located', location: 'C-3' };
  await ok(colleague.post(`/receipts/${items[0].id}/transition`, found));
}

const conflict = state(
  'Needs review',
  [colleagueLocatesIt, phone => phone.goOnline()],
  'On the server',
  { ...dialog('Discard', 'Discard', 'never reach the server'), leave: 'Keep' },
);

export const offline = state(
  'Offline',
  [choosing('Dispatch', 'tab'), /^Processing/, phone => phone.goOffline()],
  /^Offline/,
  state(
    'Work saved offline',
    [/^WR\d+ Missing/, typing({ Shelf: 'B-12' }), 'Mark located'],
    'Waiting to sync.',
  ),
  stop('Waiting to sync', /waiting to sync/, 'In order', { then: [conflict] }),
);
