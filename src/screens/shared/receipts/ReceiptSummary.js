import { shelfOf } from '../../../../rules/statuses';
import { Card, Facts, StatusDot } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import { cubicFeet, day, joined, pounds } from '../../../utils/format';

// Longer than this, a description is a paragraph and not a heading.
const LONGEST_HEADING = 60;

export default function ReceiptSummary({ receipt }) {
  const { agent, description, lengthIn, widthIn, heightIn } = receipt;
  const isAdmin = useIsAdmin();
  const isLong = description?.length > LONGEST_HEADING;

  return (
    <Card
      title={isLong ? 'Cargo' : description}
      right={<StatusDot status={receipt.status} waiting={receipt.waiting} />}
    >
      <Facts
        facts={[
          isAdmin && {
            label: 'Agent',
            value: agent?.name,
            detail: agent?.code,
          },
          { label: 'Shelf', value: shelfOf(receipt), large: true },
          { label: 'Shipper', value: receipt.shipperName },
          { label: 'Received', value: day(receipt.receivedAt) },
          {
            label: 'Pieces and weight',
            value: joined(receipt.pieces, pounds(receipt.weightLb)),
          },
          {
            label: 'Volume',
            value: cubicFeet(receipt.volumeCuFt),
            detail: `${lengthIn} × ${widthIn} × ${heightIn} in`,
          },
          { label: 'Shipped', value: day(receipt.shippedAt) },
          isLong && { label: 'Description', value: description, wide: true },
        ]}
      />
    </Card>
  );
}
