import { newId } from '../../src/device/ids';
import { clearSecret, readSecret, saveSecret } from '../../src/device/keychain';
import { findPosition } from '../../src/device/location';
import { onNetworkChange } from '../../src/device/network';
import {
  askForCamera,
  cameraAllowed,
  openAppSettings,
} from '../../src/device/permissions';
import { vibrate } from '../../src/device/vibration';
import {
  allow,
  killApp,
  phone,
  refuse,
  reinstallApp,
  setConnected,
} from '../support/phone';

afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', os => {
  beforeEach(() => {
    phone.os = os;
  });

  test('a secret stays on this device until it is cleared', async () => {
    expect(await readSecret()).toBeNull();
    await saveSecret('token');
    expect(await readSecret()).toBe('token');
    expect([...phone.keychain.values()][0].accessible).toMatch(
      /ThisDeviceOnly/,
    );
    expect([...phone.storage.values()]).not.toContain('token');
    await clearSecret();
    expect(await readSecret()).toBeNull();
  });

  test('a secret does not outlive a reinstall', async () => {
    await saveSecret('token');
    reinstallApp();
    expect(await readSecret()).toBeNull();
    expect(phone.keychain.size).toBe(0);
  });

  test('a secret can be renewed on a full disk', async () => {
    await saveSecret('old');
    phone.diskFull = true;
    await saveSecret('new');
    expect(await readSecret()).toBe('new');
  });

  test('an unreadable keychain reads as signed out', async () => {
    await saveSecret('token');
    phone.keychainBroken = true;
    expect(await readSecret()).toBeNull();
  });

  test('the camera is checked without a prompt, and asked for with one', async () => {
    expect([await cameraAllowed(), phone.prompts]).toEqual([false, []]);
    expect([await askForCamera(), phone.prompts]).toEqual([true, ['camera']]);
  });

  test('a refused camera can be allowed in Settings', async () => {
    refuse('camera');
    expect(await askForCamera()).toBe(false);
    await openAppSettings();
    allow('camera');
    expect([phone.settingsOpened, await cameraAllowed()]).toEqual([1, true]);
  });

  test('a position is found, or null when there is none or it is refused', async () => {
    expect(await findPosition()).toEqual(phone.position);
    phone.position = null;
    expect(await findPosition()).toBeNull();
    phone.position = { lat: 1, lon: 2 };
    refuse('location');
    expect(await findPosition()).toBeNull();
  });

  test('a fix that never comes ends as null', async () => {
    jest.useFakeTimers();
    phone.position = 'never';
    const position = findPosition();
    await jest.runAllTimersAsync();
    expect(await position).toBeNull();
  });

  test('network changes are reported without asking another host', async () => {
    const seen = [];
    const stop = onNetworkChange(connected => seen.push(connected));
    await setConnected(false);
    await setConnected(null);
    stop();
    await setConnected(false);
    expect(seen).toEqual([true, false, true]);
    expect(phone.outsideHostsAsked).toEqual([]);
  });

  test('results differ in their number of buzzes', () => {
    ['good', 'warn', 'bad'].forEach(vibrate);
    expect(phone.vibrations).toEqual([1, 2, 3]);
  });
});

test('ids are UUIDs, each later than the last', () => {
  expect(newId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
  expect(newId() < newId()).toBe(true);
});

test('storage outlives the app', async () => {
  const openStorage = () => require('../../src/device/storage').default;
  await openStorage().setItem('queue', 'kept');
  killApp();
  expect(await openStorage().getItem('queue')).toBe('kept');
});
