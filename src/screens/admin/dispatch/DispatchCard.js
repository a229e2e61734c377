import { inWords } from '../../../../rules/statuses';
import { dispatchName } from '../../../api/dispatches';
import { Card, Facts, StatusDot } from '../../../components';
import { day, joined } from '../../../utils/format';

export default function DispatchCard({ dispatch, facts = [], onPress }) {
  const { destination, reference, dispatchedAt, createdAt } = dispatch;
  return (
    <Card
      title={dispatchName(dispatch)}
      detail={joined(`To ${destination}`, reference)}
      right={<StatusDot status={dispatch.status} waiting={dispatch.waiting} />}
      onPress={onPress}
    >
      <Facts
        columns={3}
        facts={[
          {
            label: dispatchedAt ? 'Dispatched' : 'Opened',
            value: day(dispatchedAt ?? createdAt),
          },
          { label: 'Receipts', value: dispatch.receiptCount },
          { label: 'Packing', value: inWords(dispatch.packingForm) },
          ...facts,
        ]}
      />
    </Card>
  );
}
