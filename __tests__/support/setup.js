// Puts a pretend phone under the app. Tests script it through ./phone.js.
import 'react-native-gesture-handler/jestSetup';
import { fileSystem as mockFileSystem } from './native/fileSystem';
import { modal as mockModal } from './native/modal';
import {
  dropRequests,
  networking as mockNetworking,
} from './native/networking';
import { permissions as mockPermissions } from './native/permissions';
import * as mockPictures from './native/pictures';
import { signatureWebView as mockWebView } from './native/signatureWebView';
import { removeAllFiles, resetState, state as mockState } from './native/state';
import * as mockStores from './native/stores';
import * as mockSystem from './native/system';
import { stopTimers } from './native/timers';
import { visionCamera as mockVisionCamera } from './native/visionCamera';

const mockDefault = value => ({ __esModule: true, default: value });

jest.mock(
  '@bam.tech/react-native-image-resizer',
  () => mockPictures.imageResizer,
);
jest.mock('@dr.pogodin/react-native-fs', () => mockFileSystem);
jest.mock(
  '@react-native-async-storage/async-storage',
  () => mockStores.asyncStorage,
);
jest.mock('@react-native-community/geolocation', () => mockSystem.geolocation);
jest.mock('@react-native-community/netinfo', () => mockSystem.netInfo);
jest.mock('react-native-image-picker', () => mockPictures.imagePicker);
jest.mock('react-native-keychain', () => mockStores.keychain);
jest.mock('react-native-permissions', () => mockPermissions);
jest.mock('react-native-share', () => mockSystem.share);
jest.mock('react-native-vision-camera', () =>
  mockVisionCamera(require('react')),
);
jest.mock('react-native-webview', () => mockWebView(require('react')));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/AppState/AppState', () =>
  mockDefault(mockSystem.appState),
);
jest.mock('react-native/Libraries/Modal/Modal', () =>
  mockDefault(mockModal(require('react'))),
);
jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  mockDefault(mockNetworking),
);
jest.mock('react-native/Libraries/Vibration/Vibration', () =>
  mockDefault(mockSystem.vibration),
);
jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const actual = jest.requireActual(
    'react-native/Libraries/Utilities/Platform.ios',
  );
  return mockDefault(
    Object.create(actual.default, { OS: { get: () => mockState.os } }),
  );
});

// Nothing has a size in Jest, and FlashList draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(80),
  };
});

// With React Native's own classes in place, axios takes the same path as on a phone.
global.XMLHttpRequest =
  require('react-native/Libraries/Network/XMLHttpRequest').default;
global.FormData = require('react-native/Libraries/Network/FormData').default;
global.navigator = { product: 'ReactNative' };
// Metro notes when the app started. Here that is long ago.
global.__BUNDLE_START_TIME__ = -Infinity;

beforeEach(resetState);
afterEach(() => expect(mockState.modalsOverlapped).toBe(false));
afterAll(() => {
  dropRequests();
  removeAllFiles();
  stopTimers();
});
