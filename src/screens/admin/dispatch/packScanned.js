import { packingObstacle } from '../../../../rules/shipping';
import { packReceipts } from '../../../api/dispatches';
import { identifyCargo } from '../../../api/lookup';
import { receiptName } from '../../../api/receipts';
import { enqueue } from '../../../store/queue/enqueue';
import { joined, plural } from '../../../utils/format';
import { awaitBatch } from '../../shared/saving/useWrite';
import { missVerdict } from '../../shared/scanning/verdicts';

/** Packs the receipt that a label stands for, and gives the scanner's verdict. */
export async function packScanned(dispatch, scan) {
  const { receipt, miss } = await identifyCargo(scan);
  if (!receipt) {
    return missVerdict(scan, miss);
  }
  const name = receiptName(receipt);
  if (dispatch.receipts.some(({ id }) => id === receipt.id)) {
    return { tone: 'waiting', title: 'Already in', message: name };
  }
  const obstacle = packingObstacle(receipt, dispatch);
  if (obstacle) {
    return { tone: 'bad', title: 'Not added', message: `${name} ${obstacle}` };
  }

  // The box goes on the load next, so the server's word is worth the wait.
  const { queued } = await awaitBatch(
    await enqueue(packReceipts(dispatch, [receipt])),
  );
  return {
    tone: 'good',
    title: `Added ${name}`,
    message: joined(
      receipt.pieces && plural(receipt.pieces, 'piece'),
      `${plural(dispatch.receiptCount + 1, 'receipt')} in all`,
      queued && 'waiting to sync',
    ),
  };
}
