import { useNavigation } from '@react-navigation/native';
import { inWords } from '../../../../rules/statuses';
import { closeDispatch, sendDispatch } from '../../../api/dispatches';
import { Button, ButtonRow, confirm } from '../../../components';
import { useWrite } from '../../shared/saving/useWrite';
import { totalsOf } from '../loads/totals';

const summaryOf = dispatch => ({
  title: `Dispatch ${dispatch.number ?? 'this load'}?`,
  message:
    'Every receipt in it becomes shipped, and it can no longer be reopened.',
  facts: [
    { label: 'Destination', value: dispatch.destination },
    {
      label: 'Packing',
      value: inWords(dispatch.packingForm),
      detail: dispatch.reference,
    },
    { label: 'Receipts', value: dispatch.receiptCount },
    ...totalsOf(dispatch.receipts, dispatch.receiptCount),
  ],
  confirmLabel: 'Dispatch now',
});

export default function DispatchSteps({ dispatch }) {
  const navigation = useNavigation();
  const { write, busy } = useWrite();
  const mainStep = { busy, disabled: !dispatch.receiptCount };
  const close = () => write([closeDispatch(dispatch)], 'Dispatch closed');
  const reopen = () =>
    navigation.navigate('ReopenDispatch', { id: dispatch.id });

  async function send() {
    if (await confirm(summaryOf(dispatch))) {
      await write([sendDispatch(dispatch)], 'Dispatched');
    }
  }

  return dispatch.status === 'Open' ? (
    <Button label="Close dispatch" onPress={close} {...mainStep} />
  ) : (
    <ButtonRow>
      <Button kind="outline" label="Reopen" disabled={busy} onPress={reopen} />
      <Button label="Dispatch" onPress={send} {...mainStep} />
    </ButtonRow>
  );
}
