/** A receipt of the agent's, corrected straight into `status`. */
export async function receiptIn({ admin }, agent, status, details) {
  const { id } = await admin.post('/receipts', {
    agentId: agent.id,
    shipperName: 'Sample Shipper',
    description: 'Sample goods',
    pieces: 2,
    weightLb: 12.5,
    ...details,
  });
  return admin.post(`/receipts/${id}/transition`, {
    status,
    location: 'B-12',
    note: 'Sample',
  });
}

export const statusOf = async ({ admin }, { id }) =>
  (await admin.get(`/receipts/${id}`)).status;

/** Matches a card or a row by the record's number. */
export const named = ({ number }) => new RegExp(number);
