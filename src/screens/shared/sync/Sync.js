import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { List, Page, SectionTitle } from '../../../components';
import { useOwnActions } from '../../../store/queue/hooks';
import { heldIds } from '../../../store/queue/order';
import ParkedAction from './ParkedAction';
import WaitingAction from './WaitingAction';

const ALL_SENT = {
  icon: CircleCheck,
  tone: 'good',
  title: 'Everything is synced',
  message: 'Work saved without a connection waits here until it is sent.',
};

export default function Sync() {
  const queue = useOwnActions();
  const held = useMemo(() => heldIds(queue), [queue]);
  const parked = queue.filter(action => action.refusal);
  const waiting = queue.filter(action => !action.refusal);

  const renderAction = action =>
    action.refusal ? (
      <ParkedAction action={action} queue={queue} />
    ) : (
      <>
        {action === waiting[0] && (
          <SectionTitle title={`In order · ${waiting.length}`} />
        )}
        <WaitingAction action={action} held={held.has(action.id)} />
      </>
    );

  return (
    <Page title="Waiting to sync" scroll={false}>
      <List
        query={{ data: { items: [...parked, ...waiting] } }}
        renderItem={renderAction}
        empty={ALL_SENT}
      />
    </Page>
  );
}
