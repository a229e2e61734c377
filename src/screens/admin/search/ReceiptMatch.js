import { receiptName } from '../../../api/receipts';
import { Card, Facts, Highlight, StatusDot } from '../../../components';
import { joined, plural, pounds } from '../../../utils/format';
import { whereabouts } from '../trackings/whereabouts';

export default function ReceiptMatch({ receipt, matched, onPress }) {
  const name = receiptName(receipt);
  return (
    <Card
      title={
        <Highlight
          text={name}
          range={matched.text === name ? matched.mark : null}
        />
      }
      detail={matched.text !== name && matched.text && `Was ${matched.text}`}
      right={<StatusDot status={receipt.status} waiting={receipt.waiting} />}
      onPress={onPress}
    >
      <Facts
        facts={[
          ...whereabouts(receipt),
          { label: 'Shipper', value: receipt.shipperName },
          {
            label: 'Cargo',
            value: joined(
              receipt.pieces && plural(receipt.pieces, 'piece'),
              pounds(receipt.weightLb),
            ),
          },
        ]}
      />
    </Card>
  );
}
