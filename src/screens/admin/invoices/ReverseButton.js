import { StyleSheet, View } from 'react-native';
import { isReversed } from '../../../../rules/invoices';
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

  return isReversed(payment, invoice.payments) ? null : (
    <View style={styles.tucked}>
      <Button
        kind="text"
        tone="link"
        label="Reverse"
        busy={busy}
        onPress={askToReverse}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps its whole touch target without making the row taller.
  tucked: { marginVertical: -space.md - 2, marginRight: -space.sm },
});
