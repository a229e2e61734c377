// The app without its screens, which can be killed at any one of its native calls.
import { fileSystem } from '../../support/native/fileSystem';
import { dropRequests } from '../../support/native/networking';
import { asyncStorage } from '../../support/native/stores';

// These hold nothing of the app's, and loading them anew for each life is slow.
const LIBRARIES = [
  '@react-navigation/native',
  '@tanstack/react-query',
  'axios',
  'react',
  'react-native',
  'upng-js',
  'uuid',
  'yup',
].map(name => [name, require(name)]);

const never = new Promise(() => {});

/** Every call is a step. From the fatal one on, none happens and none returns. */
const mortal = (native, survivesStep) =>
  new Proxy(native, {
    get: (target, name) =>
      typeof target[name] === 'function'
        ? (...args) => (survivesStep() ? target[name](...args) : never)
        : target[name],
  });

/** Starts the app from what the phone has stored, with nothing in memory. */
export async function launch() {
  let alive = true;
  let mourn;
  const life = {
    steps: 0,
    fatalStep: Infinity,
    died: new Promise(resolve => (mourn = resolve)),
    kill() {
      alive = false;
      stop();
      dropRequests();
      mourn();
    },
  };
  function survivesStep() {
    if (alive && ++life.steps > life.fatalStep) {
      life.kill();
    }
    return alive;
  }

  jest.resetModules();
  LIBRARIES.forEach(([name, library]) => jest.doMock(name, () => library));
  jest.doMock('@dr.pogodin/react-native-fs', () =>
    mortal(fileSystem, survivesStep),
  );
  jest.doMock('@react-native-async-storage/async-storage', () =>
    mortal(asyncStorage, survivesStep),
  );
  jest.doMock('../../../src/store/queue/delays', () => ({
    retryDelayMs: () => 1,
  }));

  const { loadStored, runInBackground } = require('../../../src/startup');
  await loadStored();
  const stop = runInBackground();
  return Object.assign(
    life,
    require('../../../src/api/attachments'),
    require('../../../src/api/auth'),
    require('../../../src/device/camera'),
    require('../../../src/device/files'),
    require('../../../src/store/queue/state'),
    require('../../../src/store/session'),
    require('../../../src/store/trays'),
  );
}
