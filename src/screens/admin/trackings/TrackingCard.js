import { inWords } from '../../../../rules/statuses';
import { receiptName } from '../../../api/receipts';
import { Card, Facts, Highlight, StatusDot } from '../../../components';
import { joined } from '../../../utils/format';
import { whereabouts } from './whereabouts';

/** `matched` is the number that a search found, which may be the box's second. */
export default function TrackingCard({ tracking, matched, onPress }) {
  const { serial, carrier, status, receipt, waiting } = tracking;
  const byOther = matched && matched.text !== serial;
  const marked = (
    <Highlight text={matched?.text ?? serial} range={matched?.mark} />
  );
  return (
    <Card
      title={byOther ? serial : marked}
      detail={byOther && <>Also {marked}</>}
      right={<StatusDot status={status} waiting={waiting} />}
      onPress={onPress}
    >
      <Facts
        facts={[
          { label: 'Carrier', value: carrier },
          {
            label: 'Receipt',
            value: receipt
              ? joined(receiptName(receipt), inWords(receipt.status))
              : 'None yet',
          },
          ...whereabouts(receipt ?? {}),
        ]}
      />
    </Card>
  );
}
