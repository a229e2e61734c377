import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { receiptName } from '../../../api/receipts';
import { IconButton, Row, StatusDot } from '../../../components';
import { joined, plural, pounds } from '../../../utils/format';

/** A receipt as one line of a dispatch or a delivery note. */
export default function LoadRow({ receipt, onOpen, onRemove }) {
  const { agent, pieces, weightLb, status, waiting } = receipt;
  const name = receiptName(receipt);
  return (
    <Row
      title={name}
      detail={joined(
        agent?.code,
        pieces && plural(pieces, 'piece'),
        pounds(weightLb),
      )}
      right={waiting && <StatusDot status={status} waiting />}
      onPress={onOpen}
      chevron={!onRemove}
      action={
        onRemove && (
          <IconButton
            icon={CircleMinus}
            label={`Remove ${name}`}
            tone="bad"
            onPress={onRemove}
          />
        )
      }
    />
  );
}
