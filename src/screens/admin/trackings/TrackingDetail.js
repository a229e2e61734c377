import { useState } from 'react';
import { RECEIPT_TABS } from '../../../../rules/statuses';
import { receiptName } from '../../../api/receipts';
import { linkTracking, useTracking } from '../../../api/trackings';
import {
  Button,
  ButtonRow,
  Card,
  Facts,
  Notice,
  Page,
  StatusDot,
} from '../../../components';
import { serverId } from '../../../store/queue/aliases';
import History from '../../shared/receipts/History';
import { useWrite } from '../../shared/saving/useWrite';
import ReceiptPicker from '../receipt-lists/ReceiptPicker';
import TrackingChanges from './TrackingChanges';
import TrackingSummary from './TrackingSummary';
import { whereabouts } from './whereabouts';

export default function TrackingDetail({ navigation, route }) {
  const query = useTracking(serverId(route.params.id));
  const { write } = useWrite();
  const [linking, setLinking] = useState(false);

  function link(receipt) {
    setLinking(false);
    write(
      [linkTracking(query.data, receipt)],
      `Linked to ${receiptName(receipt)}`,
    );
  }

  const footer = ({ id, receipt }) =>
    !receipt && (
      <ButtonRow>
        <Button
          kind="outline"
          label="Link to receipt"
          onPress={() => setLinking(true)}
        />
        <Button
          label="Make a receipt"
          onPress={() =>
            navigation.navigate('ReceiveCargo', { trackingIds: [id] })
          }
        />
      </ButtonRow>
    );

  return (
    <Page title="Tracking" query={query} footer={footer}>
      {({ receipt, movements }) => (
        <>
          <TrackingSummary tracking={query.data} />
          {receipt && (
            <Card
              title={receiptName(receipt)}
              right={<StatusDot status={receipt.status} />}
              onPress={() =>
                navigation.navigate('ReceiptDetail', { id: receipt.id })
              }
            >
              <Facts facts={whereabouts(receipt)} />
            </Card>
          )}
          <TrackingChanges tracking={query.data} />
          <History movements={movements} />
          {!movements && query.error && (
            <Notice message="The history will load when the server can be reached." />
          )}
          {linking && (
            <ReceiptPicker
              title="Link to a receipt"
              statuses={RECEIPT_TABS.pending}
              onPick={link}
              onClose={() => setLinking(false)}
            />
          )}
        </>
      )}
    </Page>
  );
}
