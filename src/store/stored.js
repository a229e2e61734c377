import storage from '../device/storage';

/** Every stored JSON value whose key starts with `prefix`, as [key, value]. */
export async function readAll(prefix) {
  const keys = await storage.getAllKeys();
  const entries = await storage.multiGet(
    keys.filter(key => key.startsWith(prefix)),
  );
  return entries.map(([key, json]) => [key, JSON.parse(json)]);
}
