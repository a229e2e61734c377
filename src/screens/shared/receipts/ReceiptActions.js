import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { RECEIPT_TABS } from '../../../../rules/statuses';
import { paths } from '../../../api/http/paths';
import { Card, Row, Rows } from '../../../components';
import { useSharePdf } from '../documents/useSharePdf';

/** What an admin can do with a receipt besides its next step. */
export default function ReceiptActions({ receipt: { id, number, status } }) {
  const navigation = useNavigation();
  const { share, busy } = useSharePdf();
  const opening = (screen, params) => () =>
    navigation.navigate(screen, { receiptId: id, ...params });
  const isHere =
    status !== 'Registered' && RECEIPT_TABS.pending.includes(status);

  return (
    <Card>
      <Rows>
        {!!number && (
          <Row
            icon={Printer}
            title="Labels"
            detail={busy ? 'Preparing the PDF…' : 'A PDF, one for each piece'}
            onPress={() =>
              share(paths.receipts(id, 'label.pdf'), `${number}-label`)
            }
          />
        )}
        <Row
          icon={Pencil}
          title="Edit details"
          onPress={opening('EditReceipt')}
        />
        <Row
          icon={ArrowLeftRight}
          title="Reassign to another agent"
          onPress={opening('ReassignReceipt')}
        />
        {isHere && (
          <Row
            icon={HandHelping}
            title="Walk-in pickup"
            onPress={opening('DeliverCargo', { walkIn: true })}
          />
        )}
        <Row
          icon={Undo2}
          title="Correct status"
          onPress={opening('CorrectStatus')}
        />
        <Row
          icon={ScrollText}
          title="Movements log"
          onPress={opening('Movements')}
        />
      </Rows>
    </Card>
  );
}
