// What each release stored must open whole in every later one. To add a release:
//
//   RECORD=0.2.0 npx jest stored-data -t "can be recorded"
import fs from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { writeBase64 } from '../../src/device/files';
import { openTab, press, startApp, synced } from '../support/app';
import { folder } from '../support/native/state';
import { phone } from '../support/phone';
import { recordInto } from './support/record';
import { answersAt, run, serve } from './support/warehouse';

const RELEASES = path.join(__dirname, 'releases');

const kindsOf = ({ attachments }) => attachments.map(({ kind }) => kind).sort();

test("today's data can be recorded", async () => {
  const { RECORD } = process.env;
  const target = RECORD ? path.join(RELEASES, RECORD) : folder('recording');
  await recordInto(target);
  expect(fs.readdirSync(target)).toHaveLength(3);
});

describe.each(fs.readdirSync(RELEASES))('what %s stored', release => {
  const fileOf = name => path.join(RELEASES, release, name);
  const read = name => JSON.parse(fs.readFileSync(fileOf(name), 'utf8'));

  test('opens whole, on the server and on the phone', async () => {
    run(['restore', fileOf('warehouse.tar.gz')]);
    const server = await serve();
    const { admin } = server;
    const answers = read('answers.json');
    expect(await answersAt(server, Object.keys(answers))).toMatchObject(
      answers,
    );
    expect((await admin.get('/lookup?value=6784')).matches).toHaveLength(1);

    const { values, files } = read('phone.json');
    values.forEach(entry => phone.storage.set(...entry));
    for (const file of Object.entries(files)) {
      await writeBase64(...file);
    }
    await startApp(server, admin);
    await synced();

    const { items } = await admin.get('/receipts?q=TBA301234567890');
    const receipt = await admin.get(`/receipts/${items[0].id}`);
    expect(receipt).toMatchObject({ number: 'WR1002', status: 'Received' });
    expect(kindsOf(receipt)).toEqual(['photo']);
    expect(kindsOf(receipt.movements[0])).toEqual(['photo', 'signature']);
    expect((await admin.get('/invoices')).balance).toBe(50);

    await openTab('Receive');
    await press('New receipt');
    expect(await screen.findByLabelText('Shipper')).toHaveDisplayValue(
      'Sample Half Typed',
    );
  });
});
