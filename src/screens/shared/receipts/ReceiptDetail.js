import { UNKNOWN_AGENT } from '../../../../rules/schemas/agents';
import { isWhole, receiptName, useReceipt } from '../../../api/receipts';
import { BelowTheFold, Notice, Page } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import Documents from '../documents/Documents';
import History from './History';
import InstructionCard from './InstructionCard';
import ReceiptActions from './ReceiptActions';
import ReceiptFooter from './ReceiptFooter';
import ReceiptSummary from './ReceiptSummary';
import ReceiptTrackings from './ReceiptTrackings';

// Making a receipt moves nothing, so it has no movement of its own.
const historyOf = ({ id, createdAt, movements = [] }) => [
  ...movements,
  { id, toStatus: 'Registered', at: createdAt },
];

export default function ReceiptDetail({ navigation, route }) {
  const { id } = route.params;
  const query = useReceipt(id);
  const isAdmin = useIsAdmin();
  const reassign = () =>
    navigation.navigate('ReassignReceipt', { receiptId: id });

  return (
    <Page
      title={query.data ? receiptName(query.data) : 'Receipt'}
      query={query}
      footer={receipt => <ReceiptFooter receipt={receipt} />}
    >
      {receipt => (
        <>
          {receipt.agentId === UNKNOWN_AGENT.id && (
            <Notice
              tone="waiting"
              message="Nobody has claimed this cargo yet."
              action={{ label: 'Reassign', onPress: reassign }}
            />
          )}
          <ReceiptSummary receipt={receipt} />
          <InstructionCard instruction={receipt.instruction} />
          <Documents parentType="receipt" parent={receipt} />
          <ReceiptTrackings trackings={receipt.trackings} />
          {!isWhole(receipt) && !!query.error && (
            <Notice message="The instruction and the full history are not on this phone yet." />
          )}
          <BelowTheFold>
            <History movements={historyOf(receipt)} />
            {isAdmin && <ReceiptActions receipt={receipt} />}
          </BelowTheFold>
        </>
      )}
    </Page>
  );
}
