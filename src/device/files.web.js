import { toByteArray } from 'base64-js';
import {
  createStore,
  delMany,
  entries,
  get,
  promisifyRequest,
} from 'idb-keyval';
import { FILE_MISSING, NOT_STORED, STORAGE_FULL } from './common/sentences';

const database = createStore('cargo-tracker', 'files');
const objectUrls = new Map();

function forgetUrl(name) {
  URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
}

async function store(name, file, { insteadOf } = {}) {
  try {
    await database('readwrite', files => {
      if (insteadOf) {
        files.delete(insteadOf);
      }
      files.put(file, name);
      return promisifyRequest(files.transaction);
    });
  } catch (cause) {
    const full = cause?.name === 'QuotaExceededError';
    throw new Error(full ? STORAGE_FULL : NOT_STORED, { cause });
  }
  [name, insteadOf].forEach(forgetUrl);
}

async function load(name) {
  const file = await get(name, database);
  if (!file) {
    throw new Error(FILE_MISSING);
  }
  return file;
}

async function remove(names) {
  await delMany(names, database);
  names.forEach(forgetUrl);
}

const write = (name, content) => store(name, new File([content], name));

export const writeText = write;
export const writeBytes = write;
export const writeBase64 = (name, base64) => write(name, toByteArray(base64));

export async function keepFile(name, uri) {
  const response = await fetch(uri);
  await write(name, await response.arrayBuffer());
  URL.revokeObjectURL(uri);
}

export const moveFile = async (from, to) =>
  store(to, await load(from), { insteadOf: from });

export const copyFile = async (from, to) => write(to, await load(from));

export const removeFile = name => remove([name]);
export const removeFolder = async folder =>
  remove((await listFiles(folder)).map(file => file.name));

export const fileExists = async name => Boolean(await get(name, database));

export const readText = async name =>
  (await get(name, database))?.text() ?? null;

export const listFiles = async folder =>
  (await entries(database))
    .filter(([name]) => name.startsWith(`${folder}/`))
    .map(([name, file]) => ({
      name,
      size: file.size,
      modifiedAt: file.lastModified,
    }));

export async function fileUri(name) {
  const file = await load(name);
  if (!objectUrls.has(name)) {
    objectUrls.set(name, URL.createObjectURL(file));
  }
  return objectUrls.get(name);
}

export const filePart = async (name, type) =>
  new File([await load(name)], name.split('/').pop(), { type });
