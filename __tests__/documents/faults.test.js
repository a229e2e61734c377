import fc from 'fast-check';
import { MAX_ATTACHMENTS } from '../../rules/limits';
import { offerPhotos, phone } from '../support/phone';
import { samplePhoto } from '../support/samplePictures';
import { serverForFile } from '../support/server';
import { badLineTo } from './support/badLine';
import { launch } from './support/mortalApp';
import { addReceipt, documentsOf, widthsOf } from './support/records';

const SEED = Number(process.env.SEED ?? 1600);
const UPLOADS_A_PLATFORM = 100;

const server = serverForFile();
let app;
let line;

afterEach(() => {
  app.kill();
  line.close();
});

/** The last steps of an upload come after it has left the queue. */
const delivered = ({ useQueue }) =>
  new Promise((resolve, reject) => {
    function check({ actions, sending }) {
      if (actions[0]?.refusal) {
        reject(new Error(actions[0].refusal.message));
      } else if (!actions.length && !Object.keys(sending).length) {
        resolve();
      }
    }
    useQueue.subscribe(check);
    check(useQueue.getState());
  });

/** What a user does: take the page unless they have seen it, and save what they see. */
async function attach(life, receipt, page) {
  await delivered(life);
  page.seen ||= life.readTray(receipt.id)?.length > 0;
  if (!page.seen) {
    phone.photos = [];
    offerPhotos(await samplePhoto({ width: page.width, height: 40 }));
    const taken = await life.pageFrom(await life.takePhoto());
    await life.fillTray(receipt.id, [taken]);
    page.seen = true;
  }
  if (life.readTray(receipt.id)?.length) {
    const record = { parentType: 'receipt', parentId: receipt.id };
    await life.saveDocuments({ ...record, name: receipt.number }, () => {});
  }
  await delivered(life);
  return true;
}

/** A kill at each of `steps`, then broken lines, in an order that the seed picks. */
function planFaults(steps) {
  const kills = Array.from({ length: steps }, (_, step) => ({ step }));
  const breaks = fc.sample(
    fc.record({
      share: fc.constantFrom(0, 0.2, 0.6, 0.9, 0.99, 1, 1, 1),
      kills: fc.boolean(),
    }),
    { seed: SEED, numRuns: UPLOADS_A_PLATFORM - steps },
  );
  const faults = [...kills, ...breaks];
  const shuffled = fc.shuffledSubarray(faults, { minLength: faults.length });
  return fc.sample(shuffled, { seed: SEED, numRuns: 1 })[0];
}

test.each(['android', 'ios'])(
  `on %s, no kill or cut loses or doubles an upload (SEED=${SEED})`,
  async os => {
    phone.os = os;
    const agent = await server.addAgent();
    line = await badLineTo(server.url);
    app = await launch();
    await app.setServerAddress(line.url);
    await app.signIn({ email: agent.email, password: agent.password });

    const rehearsal = await addReceipt(server, agent);
    await attach(app, rehearsal, { width: 40 });
    const stepsBefore = app.steps;
    await attach(app, rehearsal, { width: 40 });
    const faults = planFaults(app.steps - stepsBefore);

    let kills = 0;
    let breaks = 0;
    while (faults.length) {
      const receipt = await addReceipt(server, agent);
      const widths = [];
      for (const fault of faults.splice(0, MAX_ATTACHMENTS)) {
        const page = { width: 40 + widths.length };
        widths.push(page.width);
        if ('step' in fault) {
          app.fatalStep = app.steps + fault.step;
        } else {
          line.breakNextUpload(fault.share, () => {
            breaks += 1;
            return fault.kills && app.kill();
          });
        }
        while (!(await Promise.race([attach(app, receipt, page), app.died]))) {
          kills += 1;
          app = await launch();
        }
        app.fatalStep = Infinity;
      }
      const stored = await documentsOf(server, receipt);
      expect(await widthsOf(server, stored)).toEqual(widths);
    }

    expect(kills).toBeGreaterThan(UPLOADS_A_PLATFORM / 3);
    expect(breaks).toBeGreaterThan(UPLOADS_A_PLATFORM / 3);
  },
  180_000,
);
