// A longer run, or another seed:
//   FUZZ_RUNS=500 FUZZ_SEED=7 node --test server/test/fuzz.test.js
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { furnishedWarehouse } from './support/furnished.js';
import { spoilings } from './support/odd-input.js';
import { documentedRoutes } from './support/openapi.js';
import { sampleCalls } from './support/sample-calls.js';
import { ok } from './support/warehouse.js';

const RUNS = Number(process.env.FUZZ_RUNS ?? 20);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

// Far beyond any answer, so that only a hang reaches it.
const HANG_MS = 60_000 + RUNS * 2000;

// What a library would say in place of a sentence of ours.
const LIBRARY_WORDING = /^[a-z]|must be a `|\[object |undefined/;

// A query string and a form carry only text, and repeat a name for a list.
const asText = value =>
  value?.constructor === Array
    ? value.map(String)
    : typeof value === 'string'
      ? value
      : JSON.stringify(value);

function spoil(route, { at = [], input }, { fields, headers, id, body }) {
  const isJson = route.method !== 'get' && !route.isUpload;
  const sendable = Object.entries(fields).map(([name, value]) => [
    name,
    isJson || name === 'file'
      ? value
      : asText(JSON.parse(JSON.stringify(value ?? ''), wellFormed)),
  ]);
  const isRaw = isJson && body !== undefined;
  return {
    at: id && at.length > 0 ? at.with(-1, { id }) : at,
    input: isRaw ? body : { ...input, ...Object.fromEntries(sendable) },
    headers: {
      ...(isRaw && { 'content-type': 'application/json' }),
      ...headers,
    },
  };
}

const wellFormed = (key, value) =>
  typeof value === 'string' ? value.toWellFormed() : value;

test(`no request gives a 5xx, a hang or an undocumented answer (seed ${SEED})`, async t => {
  const scene = await furnishedWarehouse(t, { rateLimit: 0 });
  const { nobody, owner, admin, records } = scene;
  const calls = sampleCalls(scene);
  const spareAgent = await scene.addAgent();
  const ids = [spareAgent, ...Object.values(records)].map(({ id }) => id);
  const callers = {
    public: [nobody],
    agent: [owner],
    admin: [admin],
    signedIn: [admin, owner],
  };

  for (const [index, route] of (await documentedRoutes(nobody)).entries()) {
    await t.test(route.name, { timeout: HANG_MS }, async () => {
      let call;
      const answersProperly = async (caller, spoiling) => {
        call ??= await calls[route.name]();
        const answer = await route.send(caller, spoil(route, call, spoiling));
        assert.ok(answer.status < 500, `${answer.status}`);
        assert.notEqual(answer.body.code, 'not_signed_in');
        route.assertDocumented(answer, caller.user?.role);
        assert.doesNotMatch(answer.body.message ?? '', LIBRARY_WORDING);
        call = answer.status < 300 ? undefined : call;
      };
      await fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...callers[route.access].keys()),
          spoilings(route, ids),
          (turn, spoiling) =>
            answersProperly(callers[route.access][turn], spoiling),
        ),
        // The warehouse changes as it goes, so a failure cannot be shrunk.
        {
          seed: SEED * 1000 + index,
          numRuns: RUNS,
          endOnFailure: true,
          unbiased: true,
        },
      );
    });
  }

  await t.test('and what was accepted can still be read and sent', async () => {
    await scene.runJobs();
    const { items } = await ok(admin.get('/email-requests', { limit: 200 }));
    assert.deepEqual(
      items.filter(({ error }) => error),
      [],
    );
    for (const list of [
      'receipts',
      'trackings',
      'invoices',
      'movements',
      'lookup/changes',
    ]) {
      await ok(admin.get(`/${list}`, { limit: 200 }));
    }
  });
});
