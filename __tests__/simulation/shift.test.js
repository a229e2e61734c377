// Three phones run the app's real queue against the real server through a bad
// day. Time and the network stand still between steps, so a seed replays:
//
//   SEED=7 ACTIONS=10000 npx jest simulation
import fs from 'node:fs';
import path from 'node:path';
import { setImmediate as settle } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { folder } from '../support/native/state';
import { samplePhoto, sampleSignature } from '../support/samplePictures';
import { serverForFile } from '../support/server';
import { chanceFrom } from './chance';
import { faultsIn, gatherEvidence } from './evidence';
import { createHandset } from './handset';
import { BAD_DAY, decide } from './network';
import { createWork } from './work';

const SEED = Number(process.env.SEED ?? 1);
const ACTIONS = Number(process.env.ACTIONS ?? 400);

const server = serverForFile();

async function samplePictures() {
  const store = (name, bytes) => {
    const file = path.join(folder('Documents'), name);
    fs.writeFileSync(file, bytes);
    return pathToFileURL(file).href;
  };
  return {
    'image/jpeg': store('photo', await samplePhoto({ width: 90, height: 120 })),
    'image/png': store('signature', await sampleSignature()),
  };
}

async function openWarehouse(chance) {
  const agent = await server.addAgent();
  const invoice = await server.admin.post('/invoices', {
    agentId: agent.id,
    date: '2027-01-06',
    lines: [{ description: 'Sample freight', qty: 1, unitPrice: 100_000 }],
  });
  const pictureUris = await samplePictures();
  const handsets = [];
  while (handsets.length < 3) {
    const staff = [await server.addAdmin(), await server.addAdmin()];
    handsets.push(
      createHandset({ url: server.url, staff, chance, pictureUris }),
    );
  }
  return {
    invoice,
    handsets,
    nextWrites: createWork({ chance, agent, invoice }),
  };
}

const ownActions = ({ app }) =>
  app.actionsBy(app.queuedActions(), app.currentUser());

/** Gives the actions that a screen would have called saved, and what befell them. */
async function workShift({ handsets, nextWrites }, chance) {
  const saved = [];
  const seen = new Set();
  const EVENTS = {
    work: handset =>
      void handset.app
        .enqueue(nextWrites(handset))
        .then(batch => saved.push(...batch)),
    async network({ calls, inRange }) {
      const [call] = calls.splice(chance.below(calls.length), 1);
      if (call) {
        const fate = inRange ? chance.weighted(BAD_DAY) : 'dropped';
        seen.add(fate);
        await decide(call, fate);
      }
    },
    time: () => jest.advanceTimersByTime(3000),
    roam(handset) {
      handset.inRange = !handset.inRange || chance.oneIn(2);
    },
    doom: handset => handset.doom(chance.below(12)),
    signOut: ({ app }) => void app.signOut(),
    review(handset) {
      const parked = ownActions(handset).filter(action => action.refusal);
      return parked.length && void handset.app.reapply(parked.at(-1));
    },
  };
  const WEIGHTS = {
    work: 40,
    network: 300,
    time: 40,
    roam: 5,
    doom: 2,
    signOut: 1,
    review: 2,
  };

  while (saved.length < ACTIONS) {
    const handset = chance.pick(handsets);
    if (!handset.app) {
      seen.add(saved.length ? 'killed' : 'started');
      await handset.start();
    }
    let event = chance.weighted(WEIGHTS);
    if (!handset.app.currentUser() && ['work', 'signOut'].includes(event)) {
      const { email, password } = chance.pick(handset.staff);
      handset.app.signIn({ email, password }).catch(() => {});
      event = 'network';
    }
    seen.add(event);
    await EVENTS[event](handset);
    await settle();
  }
  return { saved, seen };
}

/** The network is good again, and each user signs in to let their work go. */
async function letEverythingGo(handset) {
  async function flow() {
    for (await settle(); handset.calls.length; await settle()) {
      await decide(handset.calls.shift(), 'answered');
    }
  }
  handset.kill();
  await handset.start();
  await flow();
  for (const { email, password } of handset.staff) {
    await handset.app.signOut();
    handset.app.signIn({ email, password });
    await flow();
    jest.advanceTimersByTime(60_000);
    await flow();
  }
}

test(
  `${ACTIONS} actions happen once or wait for review (seed ${SEED})`,
  async () => {
    const chance = chanceFrom(SEED);
    jest.spyOn(Math, 'random').mockImplementation(chanceFrom(SEED).fraction);
    const warehouse = await openWarehouse(chance);
    jest.useFakeTimers({
      // In the past, since the server does not take a phone's time from the future.
      now: new Date('2026-01-05'),
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    const { saved, seen } = await workShift(warehouse, chance);
    const waiting = new Map();
    for (const handset of warehouse.handsets) {
      await letEverythingGo(handset);
      const { app, disk, staff } = handset;
      for (const { user } of staff) {
        const queue = app.actionsBy(app.queuedActions(), user);
        expect([...app.heldIds(queue)]).toEqual(queue.map(({ id }) => id));
        queue.forEach(action => waiting.set(action.id, { action, disk }));
      }
    }
    jest.useRealTimers();
    const tracesOf = await gatherEvidence(server.admin, warehouse.invoice);

    expect(faultsIn(saved, waiting, tracesOf)).toEqual([]);

    // The day was as bad as intended, and most work still got through.
    expect([...seen]).toEqual(
      expect.arrayContaining([...Object.keys(BAD_DAY), 'killed', 'signOut']),
    );
    expect(waiting.size).toBeGreaterThan(0);
    expect(waiting.size).toBeLessThan(saved.length / 2);
  },
  60_000 + ACTIONS * 100,
);
