import { receiptName } from '../../../api/receipts';
import { Card, Facts, StatusDot, Text } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import { day, joined, pounds } from '../../../utils/format';

export default function ReceiptCard({ receipt, onPress }) {
  const { agent, location, receivedAt, createdAt } = receipt;
  const isAdmin = useIsAdmin();
  const whose = joined(
    agent?.code,
    agent?.name,
    location && `Shelf ${location}`,
  );

  return (
    <Card
      title={receiptName(receipt)}
      detail={isAdmin && whose}
      right={<StatusDot status={receipt.status} waiting={receipt.waiting} />}
      onPress={onPress}
    >
      {isAdmin && (
        <Text numberOfLines={2}>
          {joined(receipt.shipperName, receipt.description)}
        </Text>
      )}
      <Facts
        columns={3}
        facts={[
          {
            label: receivedAt ? 'Received' : 'Registered',
            value: day(receivedAt ?? createdAt),
          },
          { label: 'Pieces', value: receipt.pieces },
          { label: 'Weight', value: pounds(receipt.weightLb) },
        ]}
      />
    </Card>
  );
}
