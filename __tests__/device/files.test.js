import fs from 'node:fs';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import axios from 'axios';
import { choosePhoto } from '../../src/device/camera';
import * as files from '../../src/device/files';
import { shareFile } from '../../src/device/share';
import { clearCache, offerPhotos, phone, updateApp } from '../support/phone';
import { samplePhoto } from '../support/samplePictures';

const bytesOf = async name =>
  fs.readFileSync(fileURLToPath(await files.fileUri(name)));

describe.each(['android', 'ios'])('files on %s', os => {
  beforeEach(() => {
    phone.os = os;
  });

  test('a kept photo survives a cleared cache and an update', async () => {
    const photo = await samplePhoto();
    offerPhotos(photo);
    await files.keepFile('pending/a.jpg', (await choosePhoto()).uri);
    clearCache();
    updateApp();
    expect((await bytesOf('pending/a.jpg')).equals(photo)).toBe(true);
  });

  test('text, bytes and base64 come back as written', async () => {
    await files.writeText('a/text', 'Aduana Nº 7 📦');
    await files.writeBytes('a/bytes', Uint8Array.of(0, 255, 7).buffer);
    await files.writeBase64('a/base64', 'AP8H');
    expect(await files.readText('a/text')).toBe('Aduana Nº 7 📦');
    expect([...(await bytesOf('a/bytes'))]).toEqual([0, 255, 7]);
    expect([...(await bytesOf('a/base64'))]).toEqual([0, 255, 7]);
  });

  test('of writes that race, the last wins and reads see whole files', async () => {
    const seen = await Promise.all(
      ['one', 'two', 'three'].map(text => {
        files.writeText('draft', text);
        return files.readText('draft');
      }),
    );
    expect(seen).toEqual(['one', 'two', 'three']);
  });

  test('a move replaces its target, and a failed move leaves it alone', async () => {
    await files.writeText('a/new', 'new');
    await files.writeText('b/old', 'old');
    await files.moveFile('a/new', 'b/old');
    expect(await files.fileExists('a/new')).toBe(false);
    await expect(files.moveFile('a/new', 'b/old')).rejects.toThrow(
      'could not be saved',
    );
    expect(await files.readText('b/old')).toBe('new');
  });

  test('a folder is listed and removed with its subfolders', async () => {
    await files.writeText('cache/user/a.jpg', 'abc');
    await files.writeText('cache2/b.jpg', 'other');
    expect(await files.listFiles('cache')).toEqual([
      { name: 'cache/user/a.jpg', size: 3, modifiedAt: expect.any(Number) },
    ]);
    await files.removeFolder('cache');
    expect(await files.listFiles('cache')).toEqual([]);
    expect(await files.fileExists('cache2/b.jpg')).toBe(true);
  });

  test('a missing file reads as null, can be removed, and cannot be uploaded', async () => {
    expect(await files.readText('gone')).toBeNull();
    await files.removeFile('gone');
    await expect(files.filePart('gone', 'image/jpeg')).rejects.toThrow(
      'no longer on this phone',
    );
  });

  test('a full disk says so and keeps the earlier version', async () => {
    await files.writeText('draft', 'first');
    phone.diskFull = true;
    await expect(files.writeText('draft', 'second')).rejects.toThrow(
      'out of storage',
    );
    expect(await files.readText('draft')).toBe('first');
  });

  test('a file part goes out whole through axios', async () => {
    const echo = http.createServer(async (request, response) =>
      response.end(await buffer(request)),
    );
    await new Promise(resolve => echo.listen(0, '127.0.0.1', resolve));
    const photo = await samplePhoto();
    await files.writeBase64('pending/a.jpg', photo.toString('base64'));
    const form = new FormData();
    form.append('file', await files.filePart('pending/a.jpg', 'image/jpeg'));
    const onUploadProgress = jest.fn();

    const { data } = await axios
      .post(`http://127.0.0.1:${echo.address().port}`, form, {
        headers: { 'Content-Type': 'multipart/form-data' },
        responseType: 'arraybuffer',
        onUploadProgress,
      })
      .finally(() => echo.close());

    expect(
      Buffer.from(data).includes(
        'filename="a.jpg"\r\ncontent-type: image/jpeg',
      ),
    ).toBe(true);
    expect(Buffer.from(data).includes(photo)).toBe(true);
    expect(onUploadProgress).toHaveBeenCalled();
  });

  test('sharing hands over a copy under a safe name, time after time', async () => {
    await files.writeText('cache/a', 'page');
    await shareFile({
      name: 'cache/a',
      as: 'WR1042-2.jpg',
      type: 'image/jpeg',
    });
    await shareFile({
      name: 'cache/a',
      as: 'WR1042-2.jpg',
      type: 'image/jpeg',
    });
    await shareFile({
      name: 'cache/a',
      as: 'INV 7/2027#1.pdf',
      type: 'application/pdf',
    });
    expect(phone.shared.map(({ name, bytes }) => `${name} ${bytes}`)).toEqual([
      'WR1042-2.jpg page',
      'WR1042-2.jpg page',
      'INV-7-2027-1.pdf page',
    ]);
  });
});
