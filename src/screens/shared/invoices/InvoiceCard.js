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
  const whose = isAdmin && joined(agent.code, agent.name);

  return (
    <Card
      title={invoiceName(invoice)}
      detail={joined(!full && day(date), whose)}
      right={<StatusDot status={status} waiting={waiting} />}
      onPress={onPress}
    >
      <Facts
        facts={[
          full && { label: 'Date', value: day(date) },
          { label: 'Total', value: dollars(total) },
          full && { label: 'Paid', value: dollars(paid) },
          { label: 'Open amount', value: dollars(openAmount(invoice)) },
        ]}
      />
    </Card>
  );
}
