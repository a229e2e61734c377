import { openAmount } from '../../../../rules/invoices';
import { invoiceName } from '../../../api/invoices';
import { Card, Facts, StatusDot } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import { day, dollars, joined } from '../../../utils/format';

/** A row of the list with `onPress`; without it, the fuller head of a page. */
export default function InvoiceCard({ invoice, onPress }) {
  const { agent, date, total, paid, status, waiting } = invoice;
  const isAdmin = useIsAdmin();
  const full = !onPress;

  return (
    <Card
      title={invoiceName(invoice)}
      detail={isAdmin && joined(agent.code, agent.name)}
      right={<StatusDot status={status} waiting={waiting} />}
      onPress={onPress}
    >
      <Facts
        columns={full ? 2 : 3}
        facts={[
          { label: 'Date', value: day(date) },
          { label: 'Total', value: dollars(total) },
          full && { label: 'Paid', value: dollars(paid) },
          { label: 'Open amount', value: dollars(openAmount(invoice)) },
        ]}
      />
    </Card>
  );
}
