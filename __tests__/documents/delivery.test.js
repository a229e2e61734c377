import { screen, waitFor } from '@testing-library/react-native';
import { gone, openApp, press, see, synced } from '../support/app';
import { clearCache, phone, setConnected, updateApp } from '../support/phone';
import { serverForFile } from '../support/server';
import {
  attachAs,
  deleteAs,
  documentsOf,
  printedPage,
  widthsOf,
} from './support/records';
import { filesAre, openNewReceipt, seeTimes, shoot } from './support/screens';

const server = serverForFile();

const UPLOADS = 'POST /attachments';

async function addPage(width) {
  await shoot('Add photo', width);
  await press('Save 1 page');
  await gone('Save 1 page');
}

async function deleteShownPage() {
  await press('Delete');
  await see('Delete this page?');
  await press('Delete');
  await see(/^Page deleted/);
}

test.each(['android', 'ios'])(
  'on %s, queued pages outlive an update and a cleared cache',
  async os => {
    phone.os = os;
    const { receipt } = await openNewReceipt(server);
    await setConnected(false);
    await addPage(301);
    await addPage(302);
    await seeTimes('Waiting', 2);
    await see('2 of 10');

    updateApp();
    clearCache();
    await openApp();
    await setConnected(true);
    await seeTimes('Uploaded', 2);
    expect(await widthsOf(server, await documentsOf(server, receipt))).toEqual([
      301, 302,
    ]);
  },
);

test('a tile shows how much has been sent', async () => {
  await openNewReceipt(server);
  await server.setSwitches({ latency: 60_000, only: UPLOADS });
  await addPage();
  await see('100%');
});

test('a waiting page can be removed, and is then never sent', async () => {
  const { receipt } = await openNewReceipt(server);
  await setConnected(false);
  await addPage();
  await press('Page 1');
  await deleteShownPage();
  await see('0 of 10');

  await synced();
  await filesAre('pending', 0);
  expect(await documentsOf(server, receipt)).toEqual([]);
});

test('removing a page whose answer was lost also removes it from the server', async () => {
  const { receipt } = await openNewReceipt(server);
  await server.setSwitches({ loseAnswer: true, only: UPLOADS });
  await addPage();
  await waitFor(async () =>
    expect(await documentsOf(server, receipt)).toHaveLength(1),
  );
  await press('Page 1');
  await deleteShownPage();

  await synced();
  expect(await documentsOf(server, receipt)).toEqual([]);
});

test('a page that lost the tenth slot stays, with the reason, until it is retried', async () => {
  const { receipt } = await openNewReceipt(server);
  await setConnected(false);
  await addPage(301);
  const others = [];
  while (others.length < 10) {
    others.push(await attachAs(server, server.admin, receipt));
  }
  await setConnected(true);
  await see('Failed');
  await see(/already has 10/);

  await openApp();
  await see('10 of 10');
  await deleteAs(server, server.admin, others[0]);
  await press('Retry');
  await synced();
  expect(await widthsOf(server, await documentsOf(server, receipt))).toContain(
    301,
  );
  await gone('Failed');
});

test('a blurry page offers a retake, which takes its place', async () => {
  const { receipt } = await openNewReceipt(server, async (made, agent) => {
    const blurred = await printedPage(100).blur(3).jpeg().toBuffer();
    await attachAs(server, agent, made, blurred);
    await attachAs(server, agent, made);
  });
  await shoot('Looks blurry. Retake?', 301);
  await press('Save 1 page');
  await gone('Save 1 page');
  await synced();

  expect(await widthsOf(server, await documentsOf(server, receipt))).toEqual([
    301, 100,
  ]);
  await see('2 of 10');
  expect(screen.queryByText(/blurry/)).toBeNull();
});

test('an offline delete is queued, and is content if the page has gone meanwhile', async () => {
  let page;
  await openNewReceipt(server, async (made, agent) => {
    page = await attachAs(server, agent, made);
  });
  await setConnected(false);
  await see(/^Offline/);
  await press('Page 1');
  await deleteShownPage();
  await see('0 of 10');

  await deleteAs(server, server.admin, page);
  await setConnected(true);
  await synced();
});
