import { CARRIERS } from '../../../../../rules/serials/formats';
import { groupSerial } from '../../../../../rules/serials/grouping';
import { changeCarrier } from '../../../../api/trackings';
import { Button, Text } from '../../../../components';
import ChoiceDialog from '../ChoiceDialog';
import { canUndo, trackingOf } from './entries';

/** Corrects a scan's guessed carrier, or registers a duplicate as another carrier's box. */
export default function EntryDialog({ entry, run, onClose }) {
  const tracking = trackingOf(entry);
  const { carrier, serial } = tracking;

  function undo() {
    onClose();
    run.undo(entry);
  }

  return canUndo(entry) ? (
    <ChoiceDialog
      title={groupSerial(serial)}
      label="Carrier"
      options={CARRIERS}
      current={carrier}
      onChoose={chosen => run.change(changeCarrier(tracking, chosen))}
      onClose={onClose}
    >
      <Button kind="outline" tone="bad" label="Undo this scan" onPress={undo} />
    </ChoiceDialog>
  ) : (
    <ChoiceDialog
      title="Make a second record?"
      tone="waiting"
      label="The other box's carrier"
      options={CARRIERS.filter(other => other !== carrier)}
      confirmLabel="Register"
      onChoose={chosen => run.registerAs(entry, chosen)}
      onClose={onClose}
    >
      <Text>
        {groupSerial(serial)} is already registered with {carrier}. Carriers
        hand boxes to each other, so go on only if this is a different box.
      </Text>
    </ChoiceDialog>
  );
}
