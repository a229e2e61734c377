import Ban from 'lucide-react-native/icons/ban';
import { voidObstacle } from '../../../../rules/invoices';
import { voidInvoice } from '../../../api/invoices';
import { Button, confirm, toast } from '../../../components';
import { dollars } from '../../../utils/format';
import { useWrite } from '../../shared/saving/useWrite';

export default function VoidButton({ invoice }) {
  const { write, busy } = useWrite();

  async function askToVoid() {
    const obstacle = voidObstacle(invoice);
    if (obstacle) {
      toast.bad(obstacle);
      return;
    }
    const sure = await confirm({
      title: 'Void this invoice?',
      message:
        "It stays on record, but leaves the agent's balance. This cannot be undone.",
      facts: [
        { label: 'Agent', value: invoice.agent.name },
        { label: 'Total', value: dollars(invoice.total) },
      ],
      confirmLabel: 'Void',
      danger: true,
    });
    if (sure) {
      await write([voidInvoice(invoice)], 'Invoice voided');
    }
  }

  return invoice.status === 'Void' ? null : (
    <Button
      kind="text"
      tone="bad"
      icon={Ban}
      label="Void invoice"
      busy={busy}
      onPress={askToVoid}
    />
  );
}
