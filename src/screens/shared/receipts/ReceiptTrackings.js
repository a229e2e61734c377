import { useNavigation } from '@react-navigation/native';
import { Card, Row, Rows, StatusDot } from '../../../components';
import { useIsAdmin } from '../../../store/session';

export default function ReceiptTrackings({ trackings }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const opening = id => () => navigation.push('TrackingDetail', { id });

  return trackings?.length ? (
    <Card title="Trackings">
      <Rows>
        {trackings.map(({ id, serial, carrier, status }) => (
          <Row
            key={id}
            title={serial}
            detail={carrier}
            right={status === 'Damaged' && <StatusDot status={status} />}
            onPress={isAdmin ? opening(id) : undefined}
          />
        ))}
      </Rows>
    </Card>
  ) : null;
}
