import { cubicFeet, pounds } from '../../../utils/format';

const sum = (receipts, field) =>
  receipts.reduce((total, receipt) => total + (receipt[field] ?? 0), 0);

/** Facts about a load, or none while this phone lacks some of its receipts. */
export function totalsOf(receipts, count) {
  if (!receipts.length || receipts.length < count) {
    return [];
  }
  const allMeasured = receipts.every(receipt => receipt.volumeCuFt != null);
  return [
    { label: 'Weight', value: pounds(sum(receipts, 'weightLb')) },
    { label: 'Pieces', value: sum(receipts, 'pieces') },
    allMeasured && {
      label: 'Volume',
      value: cubicFeet(sum(receipts, 'volumeCuFt')),
    },
  ];
}
