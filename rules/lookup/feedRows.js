// The offline feed sends records as arrays: with 50,000 of them, field names would be most of the bytes.

// prettier-ignore
export const RECEIPT_COLUMNS = [
  'id', 'number', 'tempCode', 'agentId', 'status', 'location', 'dispatchId',
  'shipperName', 'description', 'pieces', 'weightLb', 'lengthIn', 'widthIn', 'heightIn', 'volumeCuFt',
  'createdAt', 'receivedAt', 'shippedAt',
];

export const receiptToRow = receipt =>
  RECEIPT_COLUMNS.map(column => receipt[column]);

export function receiptFromRow(row) {
  const receipt = {};
  RECEIPT_COLUMNS.forEach((column, at) => {
    receipt[column] = row[at];
  });
  return receipt;
}

// Each number is `[serial, key, searchText]`, or just the serial where the three are equal.
export function trackingToRow(tracking, numbers) {
  const { id, seq, carrier, status, receiptId, checkDigit, registeredAt } =
    tracking;
  return [
    ...[id, seq, carrier, status, receiptId, checkDigit, registeredAt],
    ...numbers.map(({ serial, key, searchText }) =>
      serial === key && serial === searchText
        ? serial
        : [serial, key, searchText],
    ),
  ];
}

export function trackingFromRow(row) {
  const numbers = row
    .slice(7)
    .map(number => (Array.isArray(number) ? number : [number, number, number]));
  return {
    id: row[0],
    seq: row[1],
    carrier: row[2],
    status: row[3],
    receiptId: row[4],
    checkDigit: row[5],
    registeredAt: row[6],
    serial: numbers[0][0],
    alsoSerials: numbers.slice(1).map(number => number[0]),
    entries: numbers.map(number => number.slice(1)),
  };
}
