import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { gone, openApp, press, see, synced } from '../support/app';
import { offerPhotos, phone, refuse } from '../support/phone';
import { samplePage, samplePhoto } from '../support/samplePictures';
import { serverForFile } from '../support/server';
import {
  attachAs,
  documentsOf,
  printedPage,
  storedCopy,
  widthsOf,
} from './support/records';
import { filesAre, openNewReceipt, shoot } from './support/screens';

const server = serverForFile();

async function saved(receipt, label = 'Save 1 page') {
  await press(label);
  await gone(label);
  await synced();
  return documentsOf(server, receipt);
}

describe.each(['android', 'ios'])('on %s', os => {
  beforeEach(() => {
    phone.os = os;
  });

  test('pages arrive in order, as they were retaken, removed and chosen', async () => {
    const { receipt } = await openNewReceipt(server);
    await shoot('Add photo', 301);
    await shoot('Add page', 302);
    await shoot('Add page', 303);
    await see('Page 3 of 3');
    await press('Show page 1');
    await shoot('Retake', 304);
    await press('Show page 2');
    await press('Remove');
    await see('Room for 8 more');
    await shoot('Choose a picture', 305);

    const stored = await saved(receipt, 'Save 3 pages');
    expect(await widthsOf(server, stored)).toEqual([304, 303, 305]);
    await see('3 of 10');
    await filesAre('pending', 0);
  });

  test('small print is compressed once, upright and without its metadata', async () => {
    const { receipt } = await openNewReceipt(server);
    offerPhotos(
      await printedPage(300)
        .rotate(270)
        .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
        .withMetadata({ orientation: 6 })
        .jpeg({ quality: 95 })
        .toBuffer(),
    );
    await press('Add photo');

    const copy = await storedCopy(server, (await saved(receipt))[0]);
    expect(copy).toMatchObject({ width: 1236, height: 1600 });
    expect(copy.exif).toBeUndefined();
    expect(phone.compressions).toBe(1);
    const ideal = await printedPage(300)
      .resize(1236, 1600)
      .greyscale()
      .removeAlpha()
      .raw()
      .toBuffer();
    const got = await sharp(copy.bytes).greyscale().raw().toBuffer();
    const misread = got.filter((grey, at) => (grey - ideal[at]) ** 2 > 64 ** 2);
    const inked = ideal.filter(grey => grey < 128);
    expect(misread.length).toBeLessThan(inked.length / 100);
  });

  test('four turns give the very same file, and one turns it', async () => {
    const { receipt } = await openNewReceipt(server);
    const photo = await printedPage(40).jpeg().toBuffer();
    for (const [index, turns] of [0, 4, 1].entries()) {
      offerPhotos(photo);
      await press(index ? 'Add page' : 'Add photo');
      await see(`Page ${index + 1} of ${index + 1}`);
      for (let turn = 0; turn < turns; turn++) {
        await press('Rotate');
      }
    }

    const [plain, turnedBack, turned] = await Promise.all(
      (await saved(receipt, 'Save 3 pages')).map(page =>
        storedCopy(server, page),
      ),
    );
    expect(turnedBack.bytes.equals(plain.bytes)).toBe(true);
    expect(turned).toMatchObject({ width: plain.height, height: plain.width });
  });

  test('an empty capture and a full phone are explained, and cost no earlier page', async () => {
    const { receipt } = await openNewReceipt(server);
    await shoot('Add photo', 301);
    offerPhotos(Buffer.alloc(0));
    await press('Add page');
    await see('The picture came back empty. Try again.');

    phone.diskFull = true;
    await shoot('Add page', 302);
    await see(/^This phone is out of storage/);
    await press('Save 1 page');
    await see(/^This phone could not store the change/);

    phone.diskFull = false;
    expect(await widthsOf(server, await saved(receipt))).toEqual([301]);
  });

  test('with the camera denied, Settings is offered and a stored picture still goes', async () => {
    refuse('camera');
    const { receipt } = await openNewReceipt(server);
    await press('Add photo');
    await see('Camera access is needed to scan or photograph');
    await press('Open Settings');
    await waitFor(() => expect(phone.settingsOpened).toBe(1));

    const clear = samplePage({ width: 300, height: 400, background: 'none' });
    offerPhotos(await clear.png().toBuffer());
    await press('Choose a picture');
    const { bytes } = await storedCopy(server, (await saved(receipt))[0]);
    const corner = (await sharp(bytes).raw().toBuffer()).subarray(-3);
    expect(Math.min(...corner)).toBeGreaterThan(250);
  });
});

test('killed behind the camera, the app comes back to the earlier pages', async () => {
  phone.os = 'android';
  const { receipt } = await openNewReceipt(server);
  await shoot('Add photo', 301);
  offerPhotos(new Promise(() => {}));
  await press('Add page');
  await waitFor(() => expect(phone.photos).toEqual([]));

  await openApp();
  await see(`Add to ${receipt.number}`);
  await shoot('Add page', 302);
  const stored = await saved(receipt, 'Save 2 pages');
  expect(await widthsOf(server, stored)).toEqual([301, 302]);
});

test('leaving with unsaved pages asks first, and then leaves no file', async () => {
  await openNewReceipt(server);
  await shoot('Add photo');
  await see('Page 1 of 1');
  await press('Back');
  await press('Keep editing');
  await see('Page 1 of 1');

  await press('Back');
  await see('1 page will be deleted from this phone.');
  await press('Leave');
  await see('0 of 10');
  await filesAre('pending', 0);
});

test('the camera does not open for an eleventh page', async () => {
  const { receipt } = await openNewReceipt(server, async made => {
    for (let page = 0; page < 9; page++) {
      await attachAs(server, server.admin, made);
    }
  });
  await shoot('Add photo');
  await see('No room for more');
  expect(screen.getByRole('button', { name: 'Add page' })).toBeDisabled();
  await saved(receipt);

  offerPhotos(await samplePhoto());
  await press('Add photo');
  await see(/has 10 documents\. Delete one to add another\./);
  expect(phone.photos).toHaveLength(1);
});
