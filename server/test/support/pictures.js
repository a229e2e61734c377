import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { now } from '../../clock.js';
import { picturesIn } from '../../data-folder.js';
import { insertRecord } from '../../db/records.js';

/** A plain picture as a sharp pipeline, to finish with `.jpeg()` or `.png()`. */
export const plain = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });

export const plainJpeg = (width = 64, height = 48, background = 'tan') =>
  plain(width, height, background).jpeg().toBuffer();

/** A small JPEG whose header claims `side` by `side` pixels. */
export async function jpegClaiming(side) {
  const jpeg = await plainJpeg();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(side, frameHeader + 5);
  jpeg.writeUInt16BE(side, frameHeader + 7);
  return jpeg;
}

/** A transparent pad with SVG shapes on it. */
export const padWith = (shapes, width = 900, height = 380) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();

/** Uploads a small document to a receipt, unless `fields` say otherwise. */
export const attach = async (caller, parent, fields, headers) =>
  caller.upload(
    '/attachments',
    {
      parentType: 'receipt',
      parentId: parent.id,
      kind: 'document',
      file: await plainJpeg(),
      ...fields,
    },
    headers,
  );

/** The names of everything in a warehouse's file store. */
export async function storedFiles({ dataDir }) {
  const entries = await readdir(dataDir, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(
      entry =>
        entry.isFile() && entry.parentPath.startsWith(picturesIn(dataDir)),
    )
    .map(entry => entry.name);
}

export const plantInvoice = (db, agent) =>
  insertRecord(db, 'invoices', {
    number: 'INV1001',
    agentId: agent.id,
    date: '2020-05-01',
    totalCents: 15_000,
    status: 'Open',
    createdAt: now(),
  });
