import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { sampleBarcode, samplePage } from '../samples/pictures.js';
import { createReceipt } from './support/builders.js';
import { until } from './support/command.js';
import {
  answers,
  attach,
  downloaded,
  listed,
  openForClients,
  pagesIn,
  picked,
  SERIAL,
} from './support/contract.js';
import { callerOver } from './support/over-http.js';
import { ADMIN_EMAIL, PASSWORD, refused } from './support/warehouse.js';

test('the published calls for sign-in, lookup, invoices and documents', async t => {
  const { server, nobody, admin, agent, agentId } = await openForClients(t);
  const receipt = await createReceipt(admin, { agentId });
  const photo = await samplePage({
    title: 'Sample',
    lines: ['Sample line'],
    barcode: SERIAL,
  });
  let tracking;

  await t.test('a session starts and is renewed', async () => {
    await answers(200, nobody.get('/health'));
    const login = password =>
      nobody.post('/auth/login', { email: ADMIN_EMAIL, password });
    await answers(401, login('wrong-password'), {
      message: 'Email or password is incorrect',
    });
    const { refreshToken, user } = await answers(200, login(PASSWORD));
    const expected = {
      role: 'admin',
      agentId: null,
      displayName: 'Sample Admin',
    };
    assert.deepEqual(picked(user, expected), expected);
    const renewed = await answers(
      200,
      nobody.post('/auth/refresh', { refreshToken }),
      { refreshToken, user },
    );
    const renewedAdmin = callerOver([server], renewed.accessToken);
    assert.deepEqual(await listed(renewedAdmin.get('/agents'), 'code'), [
      'A100',
    ]);
  });

  await t.test(
    'a tracking is registered once, however often it is scanned',
    async () => {
      const scan = { serial: SERIAL, carrier: 'UPS', status: 'Arrived' };
      tracking = await answers(201, admin.post('/trackings', scan), {
        ...scan,
        receiptId: null,
      });
      const again = {
        serial: ']C0 1z999-aa1 0123456784',
        status: 'Arrived',
        symbology: 'code-128',
        alsoSerials: [],
      };
      await answers(200, admin.post('/trackings', again), { id: tracking.id });
      assert.deepEqual(await listed(admin.get('/trackings')), [tracking.id]);
      assert.deepEqual(
        await listed(
          admin.get('/movements', { trackingId: tracking.id }),
          'type',
        ),
        ['TrackingRegistered'],
      );
    },
  );

  await t.test(
    'a receipt or a box is looked up, typed or photographed',
    async () => {
      const matchesOf = ({ matches }) =>
        matches.map(({ type, how, record }) => [type, how, record.id]);
      const lookUp = (value, fields) =>
        answers(200, admin.get('/lookup', { value }), fields);
      const reading = { serial: SERIAL, carrier: 'UPS', checkDigit: 'valid' };
      const theBox = [['tracking', 'exact', tracking.id]];
      assert.deepEqual(matchesOf(await lookUp('wr 1001')), [
        ['receipt', 'exact', receipt.id],
      ]);
      assert.deepEqual(matchesOf(await lookUp(SERIAL, { reading })), theBox);
      await lookUp('42033166', { matches: [], reading: null });
      const byPhoto = admin.upload('/lookup/photo', {
        file: await sampleBarcode(SERIAL),
      });
      assert.deepEqual(
        matchesOf(await answers(200, byPhoto, { reading })),
        theBox,
      );

      const labels = await downloaded(
        admin.get(`/receipts/${receipt.id}/label.pdf`),
        'application/pdf',
      );
      assert.match(labels.toString('latin1'), /MediaBox \[0 0 288 432\]/);
    },
  );

  await t.test('an invoice is paid in part, and gets a photo', async () => {
    // Any version of UUID serves as an id; this one is a 7.
    const id = '01890a5d-ac96-774b-bcce-b302099a8057';
    const draft = {
      id,
      agentId,
      date: '2027-01-06',
      lines: [{ description: 'Sample storage', qty: 3, unitPrice: 50 }],
    };
    await answers(201, admin.post('/invoices', draft), {
      ...draft,
      total: 150,
      paid: 0,
      status: 'Open',
    });
    const paid = { amount: 50, date: '2027-01-07', method: 'Cash' };
    const payment = await answers(
      201,
      admin.post(`/invoices/${id}/payments`, paid),
      { ...paid, invoiceId: id },
    );
    await refused(
      admin.post(`/invoices/${id}/payments`, { ...paid, amount: 120 }),
      422,
    );
    await answers(200, agent.get('/invoices'), { balance: 100 });
    await answers(200, admin.get('/invoices', { agentId }), { balance: 100 });

    const attachment = await attach(agent, 'invoice', id, 'photo', photo);
    const address = `/attachments/${attachment.id}`;
    assert.deepEqual([attachment.blurry, attachment.codes], [null, null]);
    await until(async () => (await agent.get(address)).body.codes);
    const examined = await answers(200, agent.get(address), {
      blurry: false,
      codes: [SERIAL],
    });
    await answers(200, agent.get(`/invoices/${id}`), {
      payments: [payment],
      attachments: [examined],
    });
    for (const viewer of [agent, admin]) {
      assert.ok(
        photo.equals(
          await downloaded(viewer.get(`${address}/file`), 'image/jpeg'),
        ),
      );
    }
    const thumbnail = await downloaded(
      agent.get(`${address}/thumbnail`),
      'image/jpeg',
    );
    assert.equal((await sharp(thumbnail).metadata()).height, 320);
    assert.equal(
      pagesIn(
        await downloaded(
          agent.get(`/invoices/${id}/documents.pdf`),
          'application/pdf',
        ),
      ),
      1,
    );
    await answers(204, agent.delete(address));
    await refused(admin.get(address), 404);
  });

  await t.test("a receipt's documents come as one PDF", async () => {
    await attach(agent, 'receipt', receipt.id, 'document', photo);
    await attach(admin, 'receipt', receipt.id, 'document', photo);
    assert.equal(
      pagesIn(
        await downloaded(
          agent.get(`/receipts/${receipt.id}/documents.pdf`),
          'application/pdf',
        ),
      ),
      2,
    );
  });
});
