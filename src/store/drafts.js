import { useSyncExternalStore } from 'react';
import storage from '../device/storage';
import { currentUser } from './session';
import { readAll } from './stored';

// What one user has typed or chosen and not saved yet. Drafts are held in
// memory too, so that a screen opens with its draft already in place.

const PREFIX = 'draft/';
const keyOf = name => `${PREFIX}${currentUser()?.id}/${name}`;

let drafts = new Map();
const listeners = new Set();

const announce = () => listeners.forEach(listener => listener());

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function loadDrafts() {
  drafts = new Map(await readAll(PREFIX));
}

export const allDrafts = () => [...drafts.values()];

export const readDraft = name => drafts.get(keyOf(name));

export const useDraft = name =>
  useSyncExternalStore(subscribe, () => readDraft(name));

export function writeDraft(name, value) {
  drafts.set(keyOf(name), value);
  announce();
  return storage.setItem(keyOf(name), JSON.stringify(value));
}

/** The stored entries that empty a draft, to go along with another write. */
export const draftErasure = name =>
  readDraft(name) ? [[keyOf(name), 'null']] : [];

export async function clearDraft(name) {
  if (drafts.delete(keyOf(name))) {
    announce();
    await storage.removeItem(keyOf(name));
  }
}
