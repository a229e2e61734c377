import { AppState } from 'react-native';
import { onFetched } from '../../api/cache';
import { get } from '../../api/http/client';
import { paths } from '../../api/http/paths';
import { removeFolder } from '../../device/files';
import { cacheFile } from '../cacheFolder';
import { isOffline, useConnection } from '../connection';
import { onAccepted } from '../queue/hooks';
import { createCopy } from './copy';
import { emptyIndex, useLookupIndex } from './state';

const EVERY_MS = 30_000;
/** A run of scans is followed by one request for changes. */
const SETTLE_MS = 500;

const INDEXED = ['receipt', 'tracking'];

const announce = fields =>
  useLookupIndex.setState(({ revision }) => ({
    revision: revision + 1,
    ...fields,
  }));

/** Reads one admin's copy from disk and brings it up to date, until `signal` aborts. */
function createFollower(signal) {
  const folder = cacheFile('lookup');
  let copy;
  let mark;

  function startEmpty() {
    const index = emptyIndex();
    copy = createCopy(folder, index.catalogue.take);
    mark = { asOf: 0 };
    useLookupIndex.setState(index);
  }

  async function load() {
    startEmpty();
    // A copy that is missing or damaged is fetched again.
    const saved = await copy.load().catch(() => null);
    if (!signal.aborted && saved) {
      mark = saved;
      announce({ asOf: mark.asOf });
    }
  }

  async function takePage({ reset, agents, receipts, trackings, removed }) {
    if (reset) {
      startEmpty();
      await removeFolder(folder);
    }
    agents.forEach(({ id, code, name }) => copy.put('agent', [id, code, name]));
    receipts.forEach(row => copy.put('receipt', row));
    trackings.forEach(row => copy.put('tracking', row));
    [...removed.receipts, ...removed.trackings].forEach(copy.remove);
  }

  async function catchUp() {
    // A round that was cut short holds only what had changed when it began.
    const began = mark.began ?? Date.now();
    try {
      do {
        const page = await get(paths.lookup('changes'), {
          cursor: mark.cursor,
        });
        if (signal.aborted) {
          return;
        }
        await takePage(page);
        mark = page.more
          ? { cursor: page.cursor, asOf: mark.asOf, began }
          : { cursor: page.cursor, asOf: began };
      } while (mark.began);
    } catch (error) {
      if (error.status === 400) {
        // The server no longer knows this cursor.
        mark = { asOf: mark.asOf };
      }
    }
    if (!signal.aborted && mark.cursor) {
      announce({ asOf: mark.asOf });
      await copy.save(mark, signal);
    }
  }

  return { load, catchUp };
}

/** Keeps an admin's offline index up to date; the result stops and empties it. */
export function keepLookupIndex() {
  const stopped = new AbortController();
  const { load, catchUp } = createFollower(stopped.signal);
  let timer;
  let work = load();
  let due = false;

  function catchUpIn(ms) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (!due) {
        due = true;
        work = work.then(run);
      }
    }, ms);
  }

  async function run() {
    due = false;
    if (stopped.signal.aborted) {
      return;
    }
    catchUpIn(EVERY_MS);
    if (!isOffline() && AppState.currentState !== 'background') {
      // On a full phone the copy in memory still answers, and saving is tried again.
      await catchUp().catch(() => {});
    }
  }

  const foreground = AppState.addEventListener('change', () => catchUpIn(0));
  const stops = [
    () => stopped.abort(),
    () => clearTimeout(timer),
    () => foreground.remove(),
    onAccepted(() => catchUpIn(SETTLE_MS)),
    // What a screen has shown must also be found offline.
    onFetched(type => INDEXED.includes(type) && catchUpIn(SETTLE_MS)),
    useConnection.subscribe(() => catchUpIn(0)),
    () => useLookupIndex.setState(emptyIndex()),
  ];
  catchUpIn(0);
  return () => stops.forEach(stop => stop());
}
