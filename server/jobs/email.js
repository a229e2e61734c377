import { factsOf } from '../mail/facts.js';
import { MOVEMENT_LETTERS } from '../mail/letters.js';

const MAX_ERROR_LENGTH = 300;

const update = (trx, id, values) =>
  trx.updateTable('emailRequests').set(values).where('id', '=', id).execute();

export const emailWorker = ({ db, sendMail, settings }) => ({
  retryDelaysMs: settings.emailRetryDelaysMs,

  async perform(id) {
    const { template, movementId, recipients } = await db
      .selectFrom('emailRequests')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const letter = MOVEMENT_LETTERS[template](await factsOf(db, movementId));
    await sendMail(JSON.parse(recipients), letter);
  },

  succeeded: (trx, { subjectId, attempts }) =>
    update(trx, subjectId, { state: 'Sent', error: null, attempts }),

  failed: (trx, { subjectId, attempts, error, final }) =>
    update(trx, subjectId, {
      state: final ? 'Failed' : 'Queued',
      error: `${error.message || error.code}`.slice(0, MAX_ERROR_LENGTH),
      attempts,
    }),
});
