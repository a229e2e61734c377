import { useEffect, useMemo } from 'react';
import { useInSight } from '../store/inSight';
import { enqueue } from '../store/queue/enqueue';
import { useOwnActions } from '../store/queue/hooks';
import { actionsBy } from '../store/queue/order';
import { useQueue } from '../store/queue/state';
import { useUser } from '../store/session';
import { closeTray, readTray } from '../store/trays';
import { queryClient } from './cache';
import { paths } from './http/paths';

const EXAMINATION_CHECKS_MS = [1000, 2500, 5000, 10_000, 20_000, 60_000];

const recordKey = (parentType, parentId) => [parentType, 'record', parentId];

/**
 * A delete waits for nothing else on the record. One that takes back an
 * upload goes in the photos' lane, so that it cannot overtake it.
 */
export const deleteWrite = (picture, name, lane = 'records') => ({
  title: `Delete a photo from ${name}`,
  lane,
  deletes: picture.id,
  needs: [picture.id],
  mayBeGone: true,
  requests: [{ method: 'delete', url: paths.attachments(picture.id) }],
});

/**
 * The writes that attach pages in order. A page's id is also its write's and
 * its attachment's, so saving it twice still makes one attachment.
 */
export function photoWrites(
  pages,
  { name, partOf, kind = 'photo', ...parent },
) {
  const firstAt = Date.now() - pages.length;
  return pages.flatMap(({ id, file, replaces }, index) => [
    ...(replaces ? [deleteWrite(replaces, name)] : []),
    {
      id,
      title: `Photo for ${name}`,
      lane: 'photos',
      partOf,
      // The server orders pages by this time, and a retake keeps its place.
      at: replaces?.createdAt ?? new Date(firstAt + index).toISOString(),
      needs: replaces ? [parent.parentId, replaces.id] : [parent.parentId],
      requests: [
        {
          url: paths.attachments(),
          data: { id, kind, ...parent },
          file: { name: file, type: 'image/jpeg' },
        },
      ],
    },
  ]);
}

/** Moves the pages in a record's tray to the queue. */
export async function saveDocuments(record, onQueued) {
  const pages = readTray(record.parentId);
  await enqueue(photoWrites(pages, { ...record, kind: 'document' }));
  onQueued();
  await closeTray(record.parentId, pages);
}

const queuedPictures = action =>
  action.requests
    .filter(call => call.file)
    .map(({ key, data, file }) => ({
      id: key,
      ...data,
      file: file.name,
      createdAt: action.at,
      addedBy: 'You',
      canDelete: data.kind !== 'signature',
      upload: action,
    }));

/**
 * A record's attachments as this phone knows them, in order: the server's,
 * without those being deleted, and the queued ones, each with its `upload`.
 */
export function usePictures(parentType, { id, attachments }) {
  const actions = useOwnActions();
  const allAccepted = useQueue(state => state.accepted);
  const user = useUser();
  const fetchedAt =
    queryClient.getQueryState(recordKey(parentType, id))?.dataUpdatedAt ?? 0;

  return useMemo(() => {
    const accepted = actionsBy(allAccepted, user);
    const deleted = [...accepted, ...actions]
      .filter(action => !action.refusal)
      .map(action => action.deletes);
    const justUploaded = accepted
      .filter(action => action.acceptedAt >= fetchedAt)
      .map(action => action.answer);
    const known = [...justUploaded, ...actions.flatMap(queuedPictures)].filter(
      picture => picture?.parentId === id && picture.parentType === parentType,
    );
    const byId = new Map(known.map(picture => [picture.id, picture]));
    // After a lost answer a page is on the server and still in the queue.
    for (const picture of attachments ?? []) {
      byId.set(picture.id, { ...byId.get(picture.id), ...picture });
    }
    return [...byId.values()]
      .filter(picture => !deleted.includes(picture.id))
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  }, [parentType, id, attachments, actions, allAccepted, user, fetchedAt]);
}

/** The server examines a picture after the upload, so ask again for a while. */
export function useExaminations(parentType, parentId, pictures) {
  const inSight = useInSight();
  const awaited = pictures
    .filter(picture => picture.blurry === null)
    .map(picture => picture.id)
    .join();

  useEffect(() => {
    const queryKey = recordKey(parentType, parentId);
    const check = () =>
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    const delays = awaited && inSight ? EXAMINATION_CHECKS_MS : [];
    const timers = delays.map(delay => setTimeout(check, delay));
    return () => timers.forEach(clearTimeout);
  }, [parentType, parentId, awaited, inSight]);
}

/** Adds an accepted upload to its cached record, which may next open offline. */
export function cacheUploaded({ answer }) {
  if (!answer?.parentId) {
    return;
  }
  const queryKey = recordKey(answer.parentType, answer.parentId);
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (data?.attachments?.every(({ id }) => id !== answer.id)) {
    queryClient.setQueryData(
      queryKey,
      { ...data, attachments: [...data.attachments, answer] },
      { updatedAt: dataUpdatedAt },
    );
  }
}
