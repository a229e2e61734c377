import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow, Labelled } from '../../../components';
import { serverId } from '../../../store/queue/aliases';
import { plural } from '../../../utils/format';
import HandScans from '../../shared/scanning/keyboard/HandScans';
import ScanSheet from '../../shared/scanning/ScanSheet';
import ChosenTracking from './ChosenTracking';
import TrackingPicker from './TrackingPicker';
import { useBoxScans } from './useBoxScans';

/**
 * A form's `trackingIds`: picked from those on no receipt, or scanned, which
 * registers a new one. With `receiptId`, that receipt's own may be scanned too.
 */
export default function TrackingsField({
  label = 'Trackings',
  value,
  onChange,
  receiptId,
  error,
  hint,
  optional,
}) {
  const [open, setOpen] = useState(null);
  const ids = [...new Set((value ?? []).map(serverId))];
  const { onScan, onMoreNumbers, add } = useBoxScans({
    ids,
    onChange,
    receiptId,
  });
  const remove = id => onChange(ids.filter(other => other !== id));
  const close = () => setOpen(null);

  return (
    <Labelled label={label} error={error} hint={hint} optional={optional}>
      <View>
        {ids.map(id => (
          <ChosenTracking key={id} id={id} onRemove={() => remove(id)} />
        ))}
      </View>
      <ButtonRow>
        <Button
          kind="outline"
          icon={ScanBarcode}
          label="Scan"
          onPress={() => setOpen('scanner')}
        />
        <Button
          kind="outline"
          icon={ListChecks}
          label="Choose"
          onPress={() => setOpen('list')}
        />
      </ButtonRow>
      <HandScans onScan={onScan} />
      {open === 'scanner' && (
        <ScanSheet
          title="Scan boxes"
          prefer="tracking"
          doneLabel={
            ids.length ? `Done · ${plural(ids.length, 'box', 'boxes')}` : 'Done'
          }
          onScan={onScan}
          onMoreNumbers={onMoreNumbers}
          onClose={close}
        />
      )}
      {open === 'list' && (
        <TrackingPicker
          selected={ids}
          onPick={({ id }) => (ids.includes(id) ? remove(id) : add(id))}
          onClose={close}
        />
      )}
    </Labelled>
  );
}
