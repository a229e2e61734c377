import { groupSerial } from '../../../../rules/serials/grouping';
import { Card, Facts, Notice, StatusDot } from '../../../components';
import { moment } from '../../../utils/format';

export default function TrackingSummary({ tracking }) {
  const { serial, alsoSerials, carrier, checkDigit, status, waiting } =
    tracking;
  return (
    <Card
      title={groupSerial(serial)}
      right={<StatusDot status={status} waiting={waiting} />}
    >
      <Facts
        facts={[
          { label: 'Carrier', value: carrier },
          { label: 'Registered', value: moment(tracking.registeredAt) },
          {
            label: 'Also on the label',
            value: alsoSerials.map(groupSerial).join('\n'),
            wide: true,
          },
          !tracking.receipt && { label: 'Receipt', value: 'None yet' },
        ]}
      />
      {checkDigit === 'invalid' && (
        <Notice
          tone="waiting"
          message="This number fails its check digit. Compare it with the label."
        />
      )}
    </Card>
  );
}
