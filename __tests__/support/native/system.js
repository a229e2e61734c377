// Network state, location, sharing, vibration and the app's own state.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { folder, onAndroid, state, systemEvents } from './state';

function listen(event, listener) {
  systemEvents.on(event, listener);
  return () => systemEvents.off(event, listener);
}

let checksReachability = true;

export const netInfo = {
  configure({ reachabilityShouldRun }) {
    checksReachability = reachabilityShouldRun?.() ?? true;
    systemEvents.removeAllListeners('network');
  },
  addEventListener(listener) {
    if (checksReachability && !onAndroid()) {
      state.outsideHostsAsked.push('clients3.google.com');
    }
    const report = () =>
      listener({ isConnected: state.connected, isInternetReachable: false });
    report();
    return listen('network', report);
  },
};

export const geolocation = {
  setRNConfiguration() {},
  getCurrentPosition(onFix, onFailure) {
    if (state.permissions.location !== 'granted') {
      onFailure({ code: 1, message: 'Location permission was not granted.' });
    } else if (state.position === null) {
      onFailure({ code: 2, message: 'No location provider available.' });
    } else if (state.position !== 'never') {
      onFix({
        coords: { latitude: state.position.lat, longitude: state.position.lon },
      });
    }
  },
};

export const share = {
  async open({ url, type, failOnCancel = true }) {
    const file = fileURLToPath(url);
    if (onAndroid() && !file.startsWith(folder('Caches'))) {
      throw new Error(`Failed to find configured root that contains ${file}`);
    }
    state.shared.push({
      name: path.basename(file),
      type,
      bytes: fs.readFileSync(file),
    });
    // The user always closes the sheet, which is the harder case.
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  },
};

export const vibration = {
  cancel() {},
  vibrate: pattern =>
    state.vibrations.push(onAndroid() ? pattern.length / 2 : pattern.length),
};

export const appState = {
  get currentState() {
    return state.appState;
  },
  addEventListener: (event, listener) => ({
    remove: listen(event === 'change' ? 'appState' : event, listener),
  }),
};
