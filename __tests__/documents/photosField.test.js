import { screen, waitFor } from '@testing-library/react-native';
import {
  receiptsOf,
  signAsDriver,
  startReceipt,
  startShift,
} from '../receipts/support/dock';
import { gone, openApp, press, see, synced } from '../support/app';
import { offerPhotos, phone, setConnected } from '../support/phone';
import { serverForFile } from '../support/server';
import { widthsOf } from './support/records';
import { filesAre, shoot } from './support/screens';

const server = serverForFile();

async function startReceiving() {
  const agent = await server.addAgent();
  await startShift(server);
  await startReceipt(agent);
  await signAsDriver();
  return agent;
}

async function expectHandOver(agent, widths) {
  await synced();
  const [{ movements }] = await receiptsOf(server, agent);
  const ofKind = kind =>
    movements[0].attachments.filter(picture => picture.kind === kind);
  expect(ofKind('signature')).toHaveLength(1);
  expect(await widthsOf(server, ofKind('photo'))).toEqual(widths);
  // The one file left is the signature's copy, for "Same drop-off".
  await filesAre('pending', 1);
}

test.each(['android', 'ios'])(
  'on %s, an offline form keeps its signature and both photos',
  async os => {
    phone.os = os;
    const agent = await startReceiving();
    await setConnected(false);
    await shoot('Add photo', 301);
    await shoot('Add page', 302);
    await see('Page 2 of 2');
    await press('Done');
    await press('Receive');
    await see('Pieces and weight');
    await press('Signature');
    await see('1 of 3');

    await setConnected(true);
    await expectHandOver(agent, [301, 302]);
  },
);

test('killed behind the camera, the form and its photos come back', async () => {
  phone.os = 'android';
  const agent = await startReceiving();
  await shoot('Add photo', 301);
  await shoot('Add page', 302);
  await see('Page 2 of 2');
  offerPhotos(new Promise(() => {}));
  await press('Add page');
  await waitFor(() => expect(phone.photos).toEqual([]));

  await openApp();
  await press('Show page 1');
  await press('Remove');
  await see('Page 1 of 1');
  await press('Back');
  await gone('Page 1 of 1');

  await openApp();
  expect(await screen.findByLabelText('Shipper')).toHaveDisplayValue(
    'Sample Shipper',
  );
  await press('Receive');
  await see('Pieces and weight');
  await expectHandOver(agent, [302]);
});
