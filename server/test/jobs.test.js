import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enqueueJob } from '../jobs/runner.js';
import { warehouseFor } from './support/warehouse.js';

test('runners that race for jobs run each once', async t => {
  const { app, db, runJobs } = await warehouseFor(t);
  const subjects = Array.from({ length: 30 }, (_, i) => `subject-${10 + i}`);
  for (const subject of subjects) {
    await enqueueJob(db, 'sample', subject);
  }

  const performed = [];
  app.jobs.add('sample', {
    retryDelaysMs: [],
    perform: subject => performed.push(subject),
  });
  await Promise.all([runJobs(), runJobs(), runJobs()]);
  assert.deepEqual(performed.sort(), subjects);
});

test('a job whose server died is taken up again, but not for ever', async t => {
  const { app, db, runJobs } = await warehouseFor(t);
  const outcomes = {};
  app.jobs.add('sample', {
    retryDelaysMs: [0],
    perform: () => 'done',
    succeeded: (trx, { subjectId, result }) => (outcomes[subjectId] = result),
    failed: (trx, { subjectId, final }) => (outcomes[subjectId] = { final }),
  });
  for (const [subjectId, attempts] of [
    ['once', 1],
    ['twice', 2],
  ]) {
    await enqueueJob(db, 'sample', subjectId);
    await db
      .updateTable('jobs')
      .set({ attempts })
      .where('subjectId', '=', subjectId)
      .execute();
  }
  await runJobs();
  assert.deepEqual(outcomes, { once: 'done', twice: { final: true } });
  assert.deepEqual(await db.selectFrom('jobs').selectAll().execute(), []);
});
