import { isReversed } from '../../../../rules/invoices';
import { toCents } from '../../../../rules/money';
import { Card, Rows, Text } from '../../../components';
import { useIsAdmin } from '../../../store/session';
import { day, joined } from '../../../utils/format';
import ReverseButton from '../../admin/invoices/ReverseButton';
import AmountRow from './AmountRow';

export default function Payments({ invoice }) {
  const { payments = [], paid } = invoice;
  const isAdmin = useIsAdmin();
  // A row of the list, which is all that an offline phone may have, has none.
  const incomplete =
    payments.reduce((cents, { amount }) => cents + toCents(amount), 0) !==
    toCents(paid);

  function row(payment) {
    const { id, method, date, amount, reversesId, waiting } = payment;
    const reversed = isReversed(payment, payments);
    return (
      <AmountRow
        key={id}
        title={reversesId ? `Reversal of ${method}` : method}
        detail={joined(day(date), reversed && 'reversed', waiting && 'waiting')}
        amount={amount}
      >
        {isAdmin && !reversesId && (
          <ReverseButton invoice={invoice} payment={payment} />
        )}
      </AmountRow>
    );
  }

  return (
    <Card title="Payments">
      {payments.length > 0 && <Rows>{payments.map(row)}</Rows>}
      {incomplete ? (
        <Text tone="muted">Earlier payments are not on this phone yet.</Text>
      ) : (
        !payments.length && <Text tone="muted">Nothing has been paid.</Text>
      )}
    </Card>
  );
}
