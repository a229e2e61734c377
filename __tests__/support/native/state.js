import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// The space checks that paths and uris are never mistaken for each other.
const root = fs.mkdtempSync(path.join(tmpdir(), 'cargo phone-'));

/** All that the pretend phone holds. It outlives jest.resetModules(), as a phone outlives the app. */
export const state = {};

/** What the phone tells the app: 'appState', 'network'. */
export const systemEvents = new EventEmitter().setMaxListeners(0);

export const folder = name => path.join(state.container, name);

export const newContainer = () => fs.mkdtempSync(path.join(root, 'app-'));

export function resetState() {
  Object.assign(state, {
    os: 'ios',
    container: newContainer(),
    diskFull: false,
    storage: new Map(),
    keychain: new Map(),
    keychainBroken: false,
    permissions: { camera: 'denied', location: 'denied' },
    answers: { camera: 'granted', location: 'granted' },
    prompts: [],
    settingsOpened: 0,
    hasCamera: true,
    scanner: null,
    photos: [],
    compressions: 0,
    pad: null,
    position: { lat: 25.8, lon: -80.3 },
    connected: true,
    outsideHostsAsked: [],
    appState: 'active',
    modals: 0,
    modalsOverlapped: false,
    shared: [],
    vibrations: [],
  });
  ['Documents', 'Caches'].forEach(name => fs.mkdirSync(folder(name)));
}

export const removeAllFiles = () =>
  fs.rmSync(root, { recursive: true, force: true, maxRetries: 3 });

export const onAndroid = () => state.os === 'android';

resetState();
