import Facts from '../cards/Facts';
import Button from '../controls/Button';
import ButtonRow from '../controls/ButtonRow';
import Text from '../text/Text';
import { useQuestion } from './confirm';
import Dialog from './Dialog';

export default function ConfirmHost() {
  const question = useQuestion(state => state.question);
  if (!question) {
    return null;
  }
  const { title, message, facts, danger, answer } = question;
  const { confirmLabel = 'Confirm', cancelLabel = 'Cancel' } = question;
  return (
    <Dialog
      title={title}
      tone={danger ? 'bad' : 'brand'}
      onClose={() => answer(false)}
      footer={
        <ButtonRow>
          <Button
            kind="outline"
            label={cancelLabel}
            onPress={() => answer(false)}
          />
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </ButtonRow>
      }
    >
      {!!message && <Text>{message}</Text>}
      {facts && <Facts facts={facts} />}
    </Dialog>
  );
}
