import { inWords } from '../../../../rules/statuses';
import {
  Button,
  ButtonRow,
  Card,
  confirm,
  Facts,
  StatusDot,
} from '../../../components';
import {
  discard,
  isRefusedForBox,
  reapply,
  sendWithoutBox,
} from '../../../store/queue/review';
import { joined, moment, plural } from '../../../utils/format';

/** The pictures that exist only with this action, in words. */
function picturesOf(action, queue) {
  const isPhoto = ({ lane }) => lane === 'photos';
  const signed = !isPhoto(action) && action.requests.some(call => call.file);
  const photos = queue.filter(
    other => isPhoto(other) && (other === action || other.partOf === action.id),
  );
  return {
    photos,
    words: [
      signed && 'the signature',
      photos.length > 0 && plural(photos.length, 'photo', 'photos'),
    ]
      .filter(Boolean)
      .join(' and '),
  };
}

function intended({ effects: [effect], title }) {
  const statuses = [effect?.before.status, effect?.set?.status];
  return statuses[1]
    ? statuses.filter(Boolean).map(inWords).join(' → ')
    : title;
}

function lastChange(record) {
  const [latest] = record?.movements ?? [];
  return latest && joined(moment(latest.at), latest.userName, latest.note);
}

export default function ParkedAction({ action, queue }) {
  const { message, current } = action.refusal;
  const { photos, words } = picturesOf(action, queue);
  const forBox = isRefusedForBox(action);

  async function askToDiscard() {
    const loss = words && ` This also deletes ${words}, for good.`;
    const sure = await confirm({
      title: 'Discard this action?',
      message: `"${action.title}" will never reach the server.${loss}`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      danger: true,
    });
    if (sure) {
      await discard([...new Set([action, ...photos])]);
    }
  }

  return (
    <Card
      rail="bad"
      title={action.title}
      detail={message}
      right={<StatusDot label="Needs review" tone="bad" />}
    >
      <Facts
        facts={[
          {
            label: 'On this phone',
            value: intended(action),
            detail: joined(moment(action.at), words && `with ${words}`),
          },
          {
            label: 'On the server',
            value: current?.status ? inWords(current.status) : 'Not saved',
            detail: lastChange(current),
          },
        ]}
      />
      {forBox && (
        <Button
          label="Send without that box"
          onPress={() => sendWithoutBox(action)}
        />
      )}
      <ButtonRow>
        <Button kind="outline" label="Discard" onPress={askToDiscard} />
        <Button
          kind={forBox ? 'outline' : 'primary'}
          label="Reapply"
          onPress={() => reapply(action)}
        />
      </ButtonRow>
    </Card>
  );
}
