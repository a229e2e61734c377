import storage from '../../device/storage';
import { changeActions } from './state';

// A tracking made on the phone can turn out to exist already. Queued actions,
// and those that open forms or drafts make later, then take the server's id.

const KEY = 'aliases';
const MOST_KEPT = 2000;
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

let aliases = new Map();

export async function loadAliases() {
  aliases = new Map(JSON.parse(await storage.getItem(KEY)));
}

export const serverId = id => aliases.get(id) ?? id;

export function withServerIds(action) {
  const json = JSON.stringify(action);
  const renamed = json.replace(UUID, serverId);
  return renamed === json ? action : JSON.parse(renamed);
}

/** `action` keeps its own ids: were it sent again, it must be the same. */
export async function addAlias(action, phoneId, id) {
  aliases = new Map([...aliases, [phoneId, id]].slice(-MOST_KEPT));
  await storage.setItem(KEY, JSON.stringify([...aliases]));
  await changeActions(other =>
    other.place > action.place ? withServerIds(other) : other,
  );
}
