import { said } from '../../../../rules/statuses';
import { receiptName } from '../../../api/receipts';
import { Card, Notice } from '../../../components';
import ReasonField from './ReasonField';

function reason(receipt, status) {
  const name = receiptName(receipt);
  const now = said(receipt.status);
  if (receipt.status === status) {
    return `${name} is already ${now}. Recording it again is a correction.`;
  }
  const unpacks = receipt.status === 'Packed' ? ' It leaves its dispatch.' : '';
  return `${name} is ${now}, so this is logged as a correction.${unpacks}`;
}

export default function CorrectionNote({ receipt, status }) {
  return (
    <Card>
      <Notice tone="waiting" message={reason(receipt, status)} />
      <ReasonField />
    </Card>
  );
}
