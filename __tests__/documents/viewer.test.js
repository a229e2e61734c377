import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { signOut } from '../../src/api/auth';
import { listFiles } from '../../src/device/files';
import { keepDownloaded } from '../../src/store/pictures';
import { gone, openApp, press, see, synced } from '../support/app';
import { phone, setConnected } from '../support/phone';
import { serverForFile } from '../support/server';
import { attachAs, deleteAs, documentsOf, storedCopy } from './support/records';
import { filesAre, openNewReceipt, shoot } from './support/screens';

const server = serverForFile();

const withWarehousePage = () =>
  openNewReceipt(server, made => attachAs(server, server.admin, made));

async function shared(button) {
  phone.shared.length = 0;
  await press(button);
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return phone.shared[0];
}

test.each(['android', 'ios'])(
  'on %s, pages that were opened or taken here are shared offline, as real files',
  async os => {
    phone.os = os;
    const { receipt } = await withWarehousePage();
    await shoot('Add photo');
    await press('Save 1 page');
    await gone('Save 1 page');
    await synced();
    await press('Page 1');
    await see(/^Added by Warehouse · /);
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    await shared('Share');

    await setConnected(false);
    await openApp();
    for (const [index, page] of (
      await documentsOf(server, receipt)
    ).entries()) {
      await press(`Show page ${index + 1}`);
      const file = await shared('Share');
      expect(file).toMatchObject({
        name: `${receipt.number}-${index + 1}.jpg`,
        type: 'image/jpeg',
      });
      expect(file.bytes.equals((await storedCopy(server, page)).bytes)).toBe(
        true,
      );
    }
  },
);

test('the viewer shows the downloaded file, and zooms by button', async () => {
  const { receipt } = await withWarehousePage();
  await press('Page 1');
  fireEvent(await screen.findByTestId('page-view'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  const image = await screen.findByLabelText(`${receipt.number}, page 1`);
  const copy = await storedCopy(
    server,
    (await documentsOf(server, receipt))[0],
  );
  const onPhone = fs.readFileSync(fileURLToPath(image.props.source.uri));
  expect(onPhone.equals(copy.bytes)).toBe(true);

  await press('Zoom in');
  await screen.findByRole('button', { name: 'Zoom out' });
});

test('a page that cannot be fetched says why', async () => {
  const { receipt } = await withWarehousePage();
  await setConnected(false);
  await press('Page 1');
  await see(/^This page is not on the phone yet/);

  await deleteAs(server, server.admin, (await documentsOf(server, receipt))[0]);
  await setConnected(true);
  await see(/attachment/);
});

test('all documents are shared as one PDF, which needs the server', async () => {
  const { receipt } = await withWarehousePage();
  const { name, bytes } = await shared('Share all as PDF');
  expect(name).toBe(`${receipt.number}-documents.pdf`);
  expect(bytes.toString('latin1', 0, 4)).toBe('%PDF');

  await setConnected(false);
  await press('Share all as PDF');
  await see('No connection. The PDF comes from the server.');
});

test('signing out erases the pictures, and one that arrives later too', async () => {
  await withWarehousePage();
  await waitFor(async () =>
    expect(await listFiles('cache')).toContainEqual(
      expect.objectContaining({ name: expect.stringContaining('thumbnail') }),
    ),
  );
  await keepDownloaded('late', 'file', async () => {
    await signOut();
    await filesAre('cache', 0);
    return new ArrayBuffer(8);
  });
  expect(await listFiles('cache')).toEqual([]);
});
