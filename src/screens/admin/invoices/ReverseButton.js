import { StyleSheet } from 'react-native';
import { reversePayment } from '../../../api/invoices';
import { Button, confirm } from '../../../components';
import { space } from '../../../theme';
import { day, dollars } from '../../../utils/format';
import { useWrite } from '../../shared/saving/useWrite';

export default function ReverseButton({ invoice, payment }) {
  const { write, busy } = useWrite();

  async function askToReverse() {
    const sure = await confirm({
      title: 'Reverse this payment?',
      message:
        'Its amount is open again. The payment and its reversal both stay on the invoice.',
      facts: [
        { label: 'Amount', value: dollars(payment.amount) },
        { label: 'Date', value: day(payment.date) },
        { label: 'Method', value: payment.method, wide: true },
      ],
      confirmLabel: 'Reverse',
      danger: true,
    });
    if (sure) {
      await write([reversePayment(invoice, payment)], 'Payment reversed');
    }
  }

  return (
    <Button
      kind="text"
      tone="link"
      label="Reverse"
      busy={busy}
      style={styles.tucked}
      onPress={askToReverse}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps its whole touch target without making the row taller.
  tucked: { marginVertical: -space.md - 2, marginRight: -space.sm },
});
