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

const BOX_LISTS = ['trackingIds', 'addTrackingIds'];

/** Whether a receipt was refused for one of its boxes, which the refusal names. */
export const isRefusedForBox = ({ requests: [{ data }], refusal }) =>
  BOX_LISTS.some(list => data?.[list]?.includes(refusal.current?.id));

/** Sends such a receipt again, and leaves that box where the server has it. */
export function sendWithoutBox({ id, requests: [call], refusal, ...action }) {
  const others = items =>
    items.filter(item => (item.id ?? item) !== refusal.current.id);
  const without = (record, lists) =>
    record && {
      ...record,
      ...Object.fromEntries(
        lists
          .filter(list => record[list])
          .map(list => [list, others(record[list])]),
      ),
    };

  return changeAction(id, {
    requests: [{ ...call, key: newId(), data: without(call.data, BOX_LISTS) }],
    records: others(action.records),
    effects: action.effects
      .filter(({ before }) => before.id !== refusal.current.id)
      .map(({ set, add, ...effect }) => ({
        ...effect,
        set: without(set, ['trackings']),
        add: without(add, ['trackings']),
      })),
    refusal: undefined,
  });
}

/** Drops actions with their signatures and photos. Ask the user first. */
export async function discard(actions) {
  await removeActions(actions);
  await Promise.all(actions.flatMap(filesOf).map(removeFile));
}
