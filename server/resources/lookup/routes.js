import compress from '@fastify/compress';
import { lookUp } from '../../../rules/lookup/lookUp.js';
import { feedSchema, lookupSchema } from '../../../rules/schemas/lookup.js';
import { boxesInFrame } from '../../../rules/serials/frame.js';
import { resource } from '../../http/resource.js';
import { readPictureBarcodes } from '../../pictures/examine.js';
import { databaseIndex } from './database-index.js';
import { readFeed } from './feed.js';

const lookUpValue = (db, user, { value, symbology }) =>
  lookUp(value, databaseIndex(db, user), { symbology });

async function lookUpPhoto(db, user, { file }) {
  const boxes = boxesInFrame(await readPictureBarcodes(file));
  const [best] = boxes;
  let answer = await lookUpValue(db, user, best ?? { value: '' });
  // The box may have been registered by the other number on its label.
  for (const value of best?.alsoSerials ?? []) {
    if (answer.matches[0]?.how !== 'exact') {
      const { matches } = await lookUpValue(db, user, { value });
      answer = matches[0]?.how === 'exact' ? { ...answer, matches } : answer;
    }
  }
  return {
    ...answer,
    boxes: boxes.map(({ value, symbology, alsoSerials }) => ({
      value,
      symbology,
      alsoSerials,
    })),
  };
}

const lookups = resource('Lookup', {
  'GET /lookup': {
    access: 'admin',
    summary: 'Find a receipt or a tracking by what was typed or scanned',
    description:
      'Answers `matches`, best first, each `exact`, `partial`, `near` or `photo`, and `reading`: the value as a tracking number, or null if it is plainly another code.',
    input: lookupSchema,
    answer: 'Lookup',
    run: lookUpValue,
  },
  'POST /lookup/photo': {
    access: 'admin',
    summary: 'Look up the best barcode in a picture',
    description:
      'Also answers `boxes`: empty if no barcode was read, several if the picture shows more than one box.',
    upload: true,
    transaction: false,
    answer: 'PhotoLookup',
    run: lookUpPhoto,
  },
});

const feed = resource('Lookup', {
  'GET /lookup/changes': {
    access: 'admin',
    summary: "Keep a phone's offline index current",
    description:
      'Without a cursor, starts on the cargo in the warehouse and of the last 30 days. Send each `cursor` back, at once while `more` is true and later for changes. `reset` says to drop what the phone holds.',
    input: feedSchema,
    answer: 'LookupChanges',
    run: readFeed,
  },
});

export default async function routes(app) {
  await app.register(lookups);
  // Only the feed is large enough to be worth compressing.
  await app.register(async compressed => {
    await compressed.register(compress, {
      encodings: ['gzip'],
      globalDecompression: false,
    });
    await compressed.register(feed);
  });
}
