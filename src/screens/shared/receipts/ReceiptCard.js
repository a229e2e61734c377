import { shelfOf } from '../../../../rules/statuses';
import { receiptName } from '../../../api/receipts';
import { Card, Facts, StatusDot, Text } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import { day, joined, pounds } from '../../../utils/format';

export default function ReceiptCard({ receipt, onPress }) {
  const { agent, receivedAt, createdAt } = receipt;
  const isAdmin = useIsAdmin();
  const shelf = shelfOf(receipt);
  const whose = joined(shelf && `Shelf ${shelf}`, agent?.code, agent?.name);

  return (
    <Card
      title={receiptName(receipt)}
      detail={isAdmin && whose}
      right={<StatusDot status={receipt.status} waiting={receipt.waiting} />}
      onPress={onPress}
    >
      <Text numberOfLines={2}>
        {joined(receipt.shipperName, receipt.description)}
      </Text>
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
