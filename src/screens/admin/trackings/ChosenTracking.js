import X from 'lucide-react-native/icons/x';
import { useTracking } from '../../../api/trackings';
import { IconButton, Row } from '../../../components';
import { useKnownTracking } from '../../../store/lookup/hooks';
import { joined } from '../../../utils/format';

export default function ChosenTracking({ id, onRemove }) {
  const known = useKnownTracking(id);
  const fetched = useTracking(known ? null : id);
  const { serial = 'Tracking', carrier, status } = known ?? fetched.data ?? {};
  return (
    <Row
      title={serial}
      detail={joined(carrier, status === 'Damaged' && status)}
      action={
        <IconButton
          icon={X}
          label={`Remove ${serial}`}
          tone="muted"
          onPress={onRemove}
        />
      }
    />
  );
}
