import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { AWAITING_PICK } from '../../../../rules/statuses';
import WorkList from '../receipt-lists/WorkList';

const NOTHING_TO_PICK = {
  icon: ClipboardCheck,
  title: 'Nothing to pick',
  message: 'A receipt waits here once its agent gives shipping instructions.',
};

export default function Processing() {
  return (
    <WorkList
      title="Processing"
      heading="Waiting to be picked, oldest first"
      statuses={AWAITING_PICK}
      order="oldest"
      screen="LocateCargo"
      empty={NOTHING_TO_PICK}
    />
  );
}
