import { said } from '../../../../rules/statuses';
import { receiptName } from '../../../api/receipts';
import { missVerdict } from '../../shared/scanning/verdicts';

/** The scanner's verdict on cargo that is not what the screen wants, or null. */
export function misfit(scan, { receipt, miss }, { statuses, agentId }) {
  if (!receipt) {
    return missVerdict(scan, miss);
  }
  const name = receiptName(receipt);
  if (statuses && !statuses.includes(receipt.status)) {
    return {
      tone: 'waiting',
      title: `${name} is ${said(receipt.status)}`,
      message: `Only receipts that are ${statuses.map(said).join(' or ')} belong here.`,
    };
  }
  if (agentId && receipt.agentId !== agentId) {
    return {
      tone: 'waiting',
      title: `${name} is another agent's`,
      message: receipt.agent?.name,
    };
  }
  return null;
}
