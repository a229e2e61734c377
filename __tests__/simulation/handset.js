// One phone: a disk that outlives the app, and the app's real modules on it.
import axios from 'axios';

// Slow to load and without state of their own, so every start shares them.
const LIBRARIES = Object.entries({
  '@react-navigation/native': require('@react-navigation/native'),
  '@tanstack/react-query': require('@tanstack/react-query'),
  axios: require('axios'),
  react: require('react'),
  'react-native': require('react-native'),
  yup: require('yup'),
});

const NEVER = new Promise(() => {});

/** The device layer over `disk`. Each operation goes through `step`. */
function deviceOn({ values, files, secrets }, step, pictureUris) {
  const stepped = operations =>
    Object.fromEntries(
      Object.entries(operations).map(([name, operation]) => [
        name,
        (...args) => step(() => operation(...args)),
      ]),
    );
  const read = key => values.get(key) ?? null;
  const storage = stepped({
    getItem: read,
    getAllKeys: () => [...values.keys()],
    multiGet: keys => keys.map(key => [key, read(key)]),
    setItem: (key, value) => values.set(key, value),
    multiSet: pairs => pairs.forEach(pair => values.set(...pair)),
    removeItem: key => values.delete(key),
    multiRemove: keys => keys.forEach(key => values.delete(key)),
  });

  return {
    storage: { __esModule: true, default: storage },
    network: { onNetworkChange: () => () => {} },
    keychain: stepped({
      readSecret: () => secrets.get('token') ?? null,
      saveSecret: token => secrets.set('token', token),
      clearSecret: () => secrets.clear(),
    }),
    files: stepped({
      fileExists: name => files.has(name),
      filePart: (name, type) => ({ uri: pictureUris[type], name, type }),
      listFiles: () => [],
      moveFile: name => files.delete(name),
      removeFile: name => files.delete(name),
    }),
  };
}

function loadApp(device, adapter) {
  let app;
  axios.defaults.adapter = adapter;
  jest.resetModules();
  LIBRARIES.forEach(([name, library]) => jest.doMock(name, () => library));
  Object.entries(device).forEach(([name, module]) =>
    jest.doMock(`../../src/device/${name}`, () => module),
  );
  jest.isolateModules(() => {
    app = {
      ...require('../../src/api/attachments'),
      ...require('../../src/api/auth'),
      ...require('../../src/api/dispatches'),
      ...require('../../src/api/http/health'),
      ...require('../../src/api/invoices'),
      ...require('../../src/api/receipts/details'),
      ...require('../../src/api/trackings'),
      ...require('../../src/screens/admin/handover/stepWrites'),
      ...require('../../src/store/queue/aliases'),
      ...require('../../src/store/queue/enqueue'),
      ...require('../../src/store/queue/order'),
      ...require('../../src/store/queue/review'),
      ...require('../../src/store/queue/runner'),
      ...require('../../src/store/queue/state'),
      ...require('../../src/store/session'),
    };
  });
  return app;
}

export function createHandset({ url, staff, chance, pictureUris }) {
  const disk = { values: new Map(), files: new Set(), secrets: new Map() };
  const handset = { disk, staff, app: null, calls: [], inRange: true };
  let life;

  handset.kill = () => {
    life.stops.forEach(stop => stop());
    life.dead = true;
    handset.app = null;
    // What was already sent may still arrive, with nobody left to hear back.
    handset.calls.forEach(call => (call.orphaned = true));
  };

  /** The app dies just before or just after one of its next disk operations. */
  handset.doom = operations => {
    life.fuse = operations;
  };

  handset.start = async () => {
    const own = (life = { dead: false, fuse: Infinity, stops: [] });
    async function step(operation) {
      if (own.dead) {
        return NEVER;
      }
      own.fuse -= 1;
      if (own.fuse >= 0) {
        return operation();
      }
      if (chance.oneIn(2)) {
        operation();
      }
      handset.kill();
      return NEVER;
    }
    const adapter = config =>
      own.dead
        ? NEVER
        : new Promise((resolve, reject) =>
            handset.calls.push({ config, resolve, reject }),
          );

    const app = loadApp(
      { ...deviceOn(disk, step, pictureUris), ids: { newId: chance.uuid } },
      adapter,
    );
    await Promise.all([app.loadSession(), app.loadQueue(), app.loadAliases()]);
    await app.setServerAddress(url);
    own.stops = [app.watchConnection(), app.runQueue()];
    handset.app = app;
  };

  return handset;
}
