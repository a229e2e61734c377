import storage from './storage';

// A browser has no keychain; the page's own storage is the nearest thing.
const KEY = 'keychain';

export const readSecret = () => storage.getItem(KEY);
export const saveSecret = text => storage.setItem(KEY, text);
export const clearSecret = () => storage.removeItem(KEY);
