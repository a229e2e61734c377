import { resource } from '../../http/resource.js';
import { findVisible } from '../../http/scope.js';
import { sendPdf } from '../../pdf/send.js';
import { inWorker } from '../../workers.js';

const LABEL = new URL('./label.js', import.meta.url);

async function sendLabels(db, user, { id }, { reply }) {
  const receipt = await findVisible(db, user, 'receipts', id, 'receipt');
  const agent = await findVisible(db, user, 'agents', receipt.agentId, 'agent');
  const pdf = await inWorker(LABEL, 'drawLabels', { ...receipt, agent });
  return sendPdf(reply, `${receipt.number}-labels`, pdf);
}

export default resource('Receipts', {
  'GET /receipts/:id/label.pdf': {
    access: 'signedIn',
    summary: "A receipt's 4 × 6 in labels, one for each piece",
    answer: 'application/pdf',
    run: sendLabels,
  },
});
