import { AppState } from 'react-native';
import { isOffline, useConnection } from '../store/connection';
import { fetchDirectoryAhead } from './agents';
import { queryClient } from './cache';
import { listQuery } from './cache/queries';
import { fetchNotesAhead } from './deliveryNotes';
import { fetchDispatchesAhead } from './dispatches';
import { paths } from './http/paths';

const EVERY_MS = 5 * 60_000;

const list = (type, url, params) => () =>
  queryClient.fetchInfiniteQuery(listQuery(type, url, params));

// An admin's receipts and trackings are in the lookup index.
const FETCHES = {
  agent: [
    list('receipt', paths.receipts(), { tab: 'pending' }),
    list('receipt', paths.receipts(), { tab: 'shipped' }),
    list('invoice', paths.invoices()),
  ],
  admin: [
    fetchDirectoryAhead,
    fetchDispatchesAhead,
    fetchNotesAhead,
    list('invoice', paths.invoices()),
    list('agent', paths.agents()),
  ],
};

/** Fetches the lists that a user expects offline, opened or not, until stopped. */
export function keepLists({ role }) {
  let completeAt = 0;

  async function fetchAll() {
    if (!isOffline() && AppState.currentState !== 'background') {
      const results = await Promise.allSettled(FETCHES[role].map(run => run()));
      const complete = results.every(({ status }) => status === 'fulfilled');
      completeAt = complete ? Date.now() : 0;
    }
  }
  const fetchIfDue = () => Date.now() - completeAt > EVERY_MS && fetchAll();

  const timer = setInterval(fetchAll, EVERY_MS);
  const foreground = AppState.addEventListener('change', fetchIfDue);
  const stopConnection = useConnection.subscribe(fetchAll);
  fetchAll();

  return () => {
    clearInterval(timer);
    foreground.remove();
    stopConnection();
  };
}
