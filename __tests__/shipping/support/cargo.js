import { correct, register } from '../../receipts/support/dock';

/** A receipt of the agent's, corrected straight into `status`. */
export async function receiptIn(server, agent, status, details) {
  const receipt = await register(server, { agentId: agent.id, ...details });
  return correct(server, receipt, status);
}

export const statusOf = async ({ admin }, { id }) =>
  (await admin.get(`/receipts/${id}`)).status;

/** Matches a card or a row by the record's number. */
export const named = ({ number }) => new RegExp(number);
