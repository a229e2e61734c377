import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import storage from './storage';

const service = 'cargo-tracker';

// iOS keeps keychain items after an uninstall, but not this flag.
const SAVED_BY_THIS_INSTALL = 'keychain-in-use';

export async function readSecret() {
  if (!(await storage.getItem(SAVED_BY_THIS_INSTALL))) {
    await clearSecret();
    return null;
  }
  // Android can lose the key that decrypts the item. Signing in again replaces it.
  const item = await getGenericPassword({ service }).catch(() => false);
  return item ? item.password : null;
}

export async function saveSecret(text) {
  await setGenericPassword(service, text, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  // Written only once, so that a full disk cannot stop a token from being renewed.
  if (!(await storage.getItem(SAVED_BY_THIS_INSTALL))) {
    await storage.setItem(SAVED_BY_THIS_INSTALL, 'yes');
  }
}

export async function clearSecret() {
  await resetGenericPassword({ service });
}
