import { useMemo } from 'react';
import { PhoneStatus } from '../components';
import { useOffline } from '../store/connection';
import { useOwnActions } from '../store/queue/hooks';
import { initials } from '../utils/format';

export default function PhoneStatusProvider({ user, navigator, children }) {
  const offline = useOffline();
  const actions = useOwnActions();
  const waiting = actions.length;
  const needsReview = actions.filter(action => action.refusal).length;

  const status = useMemo(
    () => ({
      initials: initials(user?.displayName ?? ''),
      offline,
      waiting,
      needsReview,
      openSync: () => navigator.navigate('Sync'),
    }),
    [user, offline, waiting, needsReview, navigator],
  );
  return <PhoneStatus value={status}>{children}</PhoneStatus>;
}
