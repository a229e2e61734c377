import { Card, StatusDot } from '../../../components';
import { useQueue } from '../../../store/queue/state';
import { moment } from '../../../utils/format';

export default function WaitingAction({ action, held }) {
  const sending = useQueue(state => action.id in state.sending);
  const state = sending
    ? { label: 'Sending', tone: 'brand' }
    : { label: held ? 'Held for review' : 'Waiting', tone: 'waiting' };

  return (
    <Card
      title={action.title}
      detail={moment(action.at)}
      right={<StatusDot {...state} />}
    />
  );
}
