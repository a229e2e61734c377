import { act, render, screen } from '@testing-library/react-native';
import CodeCamera from '../../src/device/CodeCamera';
import {
  failScanner,
  phone,
  setAppState,
  showBarcodes,
} from '../support/phone';

const onCodes = jest.fn();
const onError = jest.fn();
const camera = props => (
  <CodeCamera active onCodes={onCodes} onError={onError} {...props} />
);

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test.each(['android', 'ios'])(
  '%s reports each frame in one spelling, without empty codes',
  async os => {
    phone.os = os;
    render(camera());
    const label = [
      { value: 'WR1001', symbology: 'qr' },
      { value: '01234565', symbology: 'upc-e' },
    ];
    await showBarcodes([...label, { value: null }], { frames: 2 });
    await showBarcodes([{ value: null }]);
    expect(onCodes.mock.calls).toEqual([[label], [label]]);
  },
);

test('it runs only while active and in front', async () => {
  render(camera({ torch: true }));
  expect(phone.scanner.torch).toBe('on');
  await setAppState('background');
  expect(phone.scanner).toBeNull();
  await setAppState('active');
  expect(phone.scanner).not.toBeNull();
  screen.rerender(camera({ active: false }));
  expect(phone.scanner).toBeNull();
});

test('failures arrive as sentences', async () => {
  render(camera());
  await failScanner('permission/camera-permission-denied');
  await failScanner('device/camera-already-in-use');
  expect(onError.mock.calls.flat()).toEqual([
    expect.stringContaining('Camera access is needed'),
    expect.stringContaining('could not start'),
  ]);
});

test('it reports a phone that has no camera', () => {
  phone.hasCamera = false;
  render(camera());
  expect(onError).toHaveBeenCalledWith(expect.stringContaining('No camera'));
});

test('an Android app that starts at the scanner waits for the list of cameras', () => {
  jest.useFakeTimers();
  jest.replaceProperty(global, '__BUNDLE_START_TIME__', performance.now());
  phone.os = 'android';
  phone.hasCamera = false;
  render(camera());
  phone.hasCamera = true;
  act(() => jest.runOnlyPendingTimers());
  jest.restoreAllMocks();
  expect(onError).not.toHaveBeenCalled();
  expect(phone.scanner).toBeTruthy();
});
