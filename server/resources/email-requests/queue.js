import { now } from '../../clock.js';
import { insertRecord } from '../../db/records.js';
import { enqueueJob } from '../../jobs/runner.js';

export const EMAIL_JOB = 'email';

// An instruction is news for the staff; everything else is for the agent.
export async function recipientsOf(trx, template, agentId) {
  const users = await trx
    .selectFrom('users')
    .select('email')
    .where(eb =>
      eb.and(
        template === 'instruction' ? { role: 'admin', active: 1 } : { agentId },
      ),
    )
    .execute();
  return users.map(user => user.email);
}

// Does nothing for the UNKNOWN agent, who has no address.
export async function queueEmail(trx, { template, agentId, movementId }) {
  const recipients = await recipientsOf(trx, template, agentId);
  if (recipients.length === 0) {
    return;
  }
  const { id } = await insertRecord(trx, 'emailRequests', {
    movementId,
    template,
    recipients: JSON.stringify(recipients),
    state: 'Queued',
    createdAt: now(),
  });
  await enqueueJob(trx, EMAIL_JOB, id);
}
