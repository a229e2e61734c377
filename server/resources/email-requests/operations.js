import { pageOf, whereGiven } from '../../http/paging.js';
import { noRecipient, notFailed } from '../../http/refusals/email.js';
import { findVisible, selectVisible } from '../../http/scope.js';
import { enqueueJob } from '../../jobs/runner.js';
import { factsOf } from '../../mail/facts.js';
import { EMAIL_JOB, recipientsOf } from './queue.js';

const presentEmailRequest = row => ({
  id: row.id,
  to: JSON.parse(row.recipients),
  template: row.template,
  movementId: row.movementId,
  state: row.state,
  error: row.error,
  attempts: row.attempts,
  createdAt: row.createdAt,
});

export const listEmailRequests = (db, user, { movementId, state, ...page }) =>
  pageOf(
    selectVisible(db, user, 'emailRequests')
      .selectAll()
      .$call(whereGiven({ movementId, state })),
    page,
    { by: ['seq'], present: rows => rows.map(presentEmailRequest) },
  );

export const getEmailRequest = async (db, user, { id }) =>
  presentEmailRequest(
    await findVisible(db, user, 'emailRequests', id, 'email'),
  );

// Goes to today's addresses, since a mistyped one is a common cause of failure.
export async function resendEmail(trx, user, { id }) {
  const { template, movementId } = await getEmailRequest(trx, user, { id });
  const { receipt, note } = await factsOf(trx, movementId);
  const recipients = await recipientsOf(
    trx,
    template,
    (note ?? receipt).agentId,
  );
  if (recipients.length === 0) {
    throw noRecipient();
  }

  const queued = await trx
    .updateTable('emailRequests')
    .set({
      state: 'Queued',
      error: null,
      attempts: 0,
      recipients: JSON.stringify(recipients),
    })
    .where(eb => eb.and({ id, state: 'Failed' }))
    .returningAll()
    .executeTakeFirst();
  if (!queued) {
    throw notFailed(await getEmailRequest(trx, user, { id }));
  }
  await enqueueJob(trx, EMAIL_JOB, id);
  return presentEmailRequest(queued);
}
