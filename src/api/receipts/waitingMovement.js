import { newId } from '../../device/ids';
import { currentUser } from '../../store/session';

/** The row that a queued change of status will get in a record's history. */
export const waitingMovement = (record, toStatus, facts) => ({
  id: newId(),
  at: new Date().toISOString(),
  fromStatus: record.status,
  toStatus,
  userName: currentUser().displayName,
  attachments: [],
  ...facts,
});
