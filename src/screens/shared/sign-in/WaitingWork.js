import { Notice } from '../../../components';
import { useQueue } from '../../../store/queue/state';
import { plural } from '../../../utils/format';

/** All that the next user may know of others' queues: how much, and whose. */
export default function WaitingWork() {
  const authors = useQueue(state => state.actions).map(({ author }) => author);
  const names = new Map(
    authors.map(({ id, displayName }) => [id, displayName]),
  );

  return [...names].map(([id, name]) => (
    <Notice
      key={id}
      tone="waiting"
      message={`${plural(
        authors.filter(author => author.id === id).length,
        'action',
        'actions',
      )} waiting for ${name} to sign in.`}
    />
  ));
}
