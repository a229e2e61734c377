import disk from 'node:fs/promises';
import { inWords, said } from '../../../rules/statuses.js';
import { noDocuments } from '../../http/refusals/pictures.js';
import { sendPdf } from '../../pdf/send.js';
import { inWorker } from '../../workers.js';
import { filesOf } from './files.js';
import { findParent } from './parents.js';
import { findAttachment, pagesOf } from './queries.js';

const DOCUMENTS = new URL('../../pdf/documents.js', import.meta.url);

// A file can be deleted between finding its record and reading it. The second
// try no longer finds the record.
const despiteDeletion =
  read =>
  (...request) =>
    read(...request).catch(error => {
      if (error.code !== 'ENOENT') {
        throw error;
      }
      return read(...request);
    });

/** The handler for an attachment's `file` or `thumbnail`. */
export const pictureDownload = part =>
  despiteDeletion(async (db, user, { id }, { app, reply }) => {
    const { fileKey, mime } = await findAttachment(db, user, id);
    const bytes = await disk.readFile(filesOf(app).pathOf(fileKey, part));
    return reply.type(mime).send(bytes);
  });

/** The handler for all of a receipt's or an invoice's pages as one PDF. */
export const documentsDownload = parentType =>
  despiteDeletion(async (db, user, { id }, { app, reply }) => {
    const { number } = await findParent(db, user, parentType, id);
    const pages = await pagesOf(db, user, parentType, [id]);
    if (pages.length === 0) {
      throw noDocuments(said(parentType));
    }
    const pdf = await inWorker(DOCUMENTS, 'drawDocuments', {
      title: `${inWords(parentType)} ${number}`,
      paths: pages.map(page => filesOf(app).pathOf(page.fileKey)),
    });
    return sendPdf(reply, `${number}-documents`, pdf);
  });
