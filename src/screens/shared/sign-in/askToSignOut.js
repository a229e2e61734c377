import { signOut } from '../../../api/auth';
import { confirm } from '../../../components';
import { actionsBy } from '../../../store/queue/order';
import { queuedActions } from '../../../store/queue/state';
import { currentUser } from '../../../store/session';
import { plural } from '../../../utils/format';

export async function askToSignOut() {
  const waiting = actionsBy(queuedActions(), currentUser()).length;
  const sure = await confirm({
    title: 'Sign out?',
    message: waiting
      ? `${plural(waiting, 'action has', 'actions have')} not reached the server yet. The work stays on this phone and is sent when you sign in again.`
      : 'Signing in again needs a connection.',
    confirmLabel: 'Sign out',
  });
  if (sure) {
    await signOut();
  }
}
