import { useQueue } from '../../../../store/queue/state';

/** How far a picture has got, as a word and a tone. `upload` is its queued action. */
export function useDelivery(upload) {
  const progress = useQueue(state => state.sending[upload?.id]);
  if (!upload) {
    return { word: 'Uploaded', tone: 'good' };
  }
  if (upload.refusal) {
    return { word: 'Failed', tone: 'bad' };
  }
  return progress === undefined
    ? { word: 'Waiting', tone: 'waiting' }
    : { word: `${Math.round(progress * 100)}%`, tone: 'brand' };
}
