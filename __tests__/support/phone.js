// What a test can do to the pretend phone, and see on it. Every test starts with a new iPhone.
import fs from 'node:fs';
import { dropRequests } from './native/networking';
import {
  folder,
  newContainer,
  onAndroid,
  state,
  systemEvents,
} from './native/state';
import { deliverFrame } from './native/visionCamera';

const SCRAWL = [
  [40, 120],
  [90, 50],
  [140, 140],
  [220, 70],
  [310, 110],
];

// Looked up each time, because a test may have reloaded the app's modules.
async function act(work) {
  const before = global.IS_REACT_ACT_ENVIRONMENT;
  global.IS_REACT_ACT_ENVIRONMENT = true;
  try {
    await require('react').act(async () => work());
  } finally {
    global.IS_REACT_ACT_ENVIRONMENT = before;
  }
}

function emptyFolder(name) {
  fs.rmSync(folder(name), { recursive: true });
  fs.mkdirSync(folder(name));
}

const drawOnPad = points =>
  act(() => state.pad.draw(points.map(([x, y]) => ({ x, y }))));

/** Settings to assign and records to read; native/state.js lists them. */
export const phone = state;

/** The camera and the photo library answer with these in turn. Null, or none left, cancels. */
export const offerPhotos = (...pictures) => state.photos.push(...pictures);

/** Holds barcodes (text, or { value, symbology, gs1 }) before the scanner for some frames. */
export async function showBarcodes(barcodes, { frames = 3 } = {}) {
  for (let frame = 0; frame < frames; frame++) {
    await act(() => deliverFrame(barcodes));
  }
}

export const failScanner = code =>
  act(() => state.scanner.onError({ code, message: code }));

export const sign = () => drawOnPad(SCRAWL);
export const tapPad = () => drawOnPad(SCRAWL.slice(0, 1));
export const reloadPad = () => act(() => state.pad.load());

/** `ability` is 'camera' or 'location'. */
export function refuse(ability) {
  state.answers[ability] = 'blocked';
  state.permissions[ability] = 'blocked';
}

export function allow(ability) {
  state.permissions[ability] = 'granted';
}

export function setConnected(connected) {
  state.connected = connected;
  return act(() => systemEvents.emit('network'));
}

export function setAppState(next) {
  state.appState = next;
  return act(() => systemEvents.emit('appState', next));
}

/** Forgets the running app and keeps what it stored. Require its modules again to start it. */
export function killApp() {
  dropRequests();
  systemEvents.removeAllListeners();
  jest.resetModules();
}

/** iOS moves the app's folders when the app is updated. */
export function updateApp() {
  const container = newContainer();
  fs.renameSync(state.container, container);
  state.container = container;
}

export const clearCache = () => emptyFolder('Caches');

/** Erases everything, except that an iPhone keeps its keychain. */
export function reinstallApp() {
  ['Documents', 'Caches'].forEach(emptyFolder);
  state.storage.clear();
  if (onAndroid()) {
    state.keychain.clear();
  }
}
