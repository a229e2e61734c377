import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '../../store/connection';
import { onAccepted } from '../../store/queue/hooks';
import { queryClient } from './index';

/** A run of scans causes one refetch, not one each. */
const SETTLE_MS = 250;

export const refetchShown = () => queryClient.invalidateQueries();

/** Refetches what is on screen after a write, a reconnection or a return. */
export function keepQueriesFresh() {
  let timer;
  const stopWrites = onAccepted(() => {
    clearTimeout(timer);
    timer = setTimeout(refetchShown, SETTLE_MS);
  });
  const stopConnection = useConnection.subscribe(
    ({ offline }) => offline || refetchShown(),
  );
  const foreground = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    clearTimeout(timer);
    stopWrites();
    stopConnection();
    foreground.remove();
  };
}
