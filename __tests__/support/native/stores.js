// AsyncStorage and the keychain.
import { onAndroid, state } from './state';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

function read(key) {
  const value = state.storage.get(key) ?? null;
  if (onAndroid() && Buffer.byteLength(value ?? '') > ANDROID_ROW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

function write([key, value]) {
  if (typeof value !== 'string') {
    throw new Error(`The value for "${key}" is not a string.`);
  }
  if (state.diskFull) {
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  }
  state.storage.set(key, value);
}

export const asyncStorage = {
  getItem: async key => read(key),
  setItem: async (key, value) => write([key, value]),
  removeItem: async key => void state.storage.delete(key),
  getAllKeys: async () => [...state.storage.keys()],
  multiGet: async keys => keys.map(key => [key, read(key)]),
  multiSet: async pairs => pairs.forEach(write),
  multiRemove: async keys => keys.forEach(key => state.storage.delete(key)),
  clear: async () => state.storage.clear(),
};

export const keychain = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  async setGenericPassword(username, password, { service, accessible }) {
    if (onAndroid() && !(username && password)) {
      throw new Error('you passed empty or null username/password');
    }
    state.keychain.set(service, { username, password, service, accessible });
    return { service };
  },
  async getGenericPassword({ service }) {
    if (state.keychainBroken) {
      throw Object.assign(new Error('Decryption failed'), {
        code: 'E_CRYPTO_FAILED',
      });
    }
    return state.keychain.get(service) ?? false;
  },
  async resetGenericPassword({ service }) {
    state.keychain.delete(service);
    return true;
  },
};
