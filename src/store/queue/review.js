import { isNextStep } from '../../../rules/statuses';
import { removeFile } from '../../device/files';
import { newId } from '../../device/ids';
import { filesOf } from './deliver';
import { changeAction, removeActions } from './state';

/** A transition that starts from the status the server has now. */
function fromCurrent(call, current) {
  const { fromStatus, status, note } = call.data ?? {};
  if (!fromStatus || !current?.status) {
    return call;
  }
  // A dispatch's or a note's command has no corrections: it is allowed or not.
  if (!status) {
    const data = { ...call.data, fromStatus: null, fromReceiptIds: null };
    return { ...call, key: newId(), data };
  }
  if (current.status === fromStatus) {
    return call;
  }
  const isCorrection = !isNextStep(current.status, status);
  return {
    ...call,
    key: newId(),
    data: {
      ...call.data,
      fromStatus: current.status,
      note: note ?? (isCorrection ? 'Reapplied after a conflict.' : undefined),
    },
  };
}

/** Sends a parked action again, now against what the server has. */
export const reapply = ({ id, requests, refusal }) =>
  changeAction(id, {
    requests: requests.map(call => fromCurrent(call, refusal.current)),
    refusal: undefined,
    serverErrors: undefined,
  });

/** Drops actions with their signatures and photos. Ask the user first. */
export async function discard(actions) {
  await removeActions(actions);
  await Promise.all(actions.flatMap(filesOf).map(removeFile));
}
