import { attachmentSchema } from '../../../rules/schemas/attachments.js';
import { recordId } from '../../../rules/schemas/fields.js';
import { listQuery } from '../../../rules/schemas/paging.js';
import { resource } from '../../http/resource.js';
import { EXAMINATION, examinationWorker } from '../../jobs/examination.js';
import {
  deleteAttachment,
  listDeletions,
  prepareDeletion,
} from './deletion.js';
import { documentsDownload, pictureDownload } from './download.js';
import { filesOf, keepSweeping, settleFile } from './files.js';
import { findAttachment, presentAttachment } from './queries.js';
import { recordAttachment, storePicture } from './upload.js';

// However a write ends, its file stays only if a record points at it.
const SETTLING = {
  discard: ({ fileKey }, { app }) => settleFile(app, fileKey),
  after: (answer, { fileKey }, { app }) => settleFile(app, fileKey),
};

const routes = resource('Attachments', {
  'POST /attachments': {
    access: 'signedIn',
    summary: 'Attach a JPEG to a record, or a signature to a movement',
    input: attachmentSchema,
    upload: true,
    status: 201,
    answer: 'Attachment',
    prepare: storePicture,
    run: recordAttachment,
    ...SETTLING,
  },
  'GET /attachments/:id': {
    access: 'signedIn',
    summary: 'Get an attachment, with `blurry` and `codes` once it is examined',
    answer: 'Attachment',
    run: async (db, user, { id }) =>
      presentAttachment(user, await findAttachment(db, user, id)),
  },
  'GET /attachments/:id/file': {
    access: 'signedIn',
    summary: 'Download the JPEG',
    answer: 'image/jpeg',
    run: pictureDownload('file'),
  },
  'GET /attachments/:id/thumbnail': {
    access: 'signedIn',
    summary: 'Download a small JPEG for lists',
    answer: 'image/jpeg',
    run: pictureDownload('thumbnail'),
  },
  'DELETE /attachments/:id': {
    access: 'signedIn',
    summary: 'Delete a photo or document, as its uploader or an admin',
    status: 204,
    prepare: prepareDeletion,
    run: deleteAttachment,
    ...SETTLING,
  },
  'GET /attachment-deletions': {
    access: 'admin',
    summary: 'List who deleted which attachment',
    input: listQuery({ parentId: recordId() }),
    answer: 'AttachmentDeletionList',
    run: listDeletions,
  },
  'GET /receipts/:id/documents.pdf': {
    access: 'signedIn',
    summary: "Download a receipt's attachments as one PDF",
    answer: 'application/pdf',
    run: documentsDownload('receipt'),
  },
  'GET /invoices/:id/documents.pdf': {
    access: 'signedIn',
    summary: "Download an invoice's attachments as one PDF",
    answer: 'application/pdf',
    run: documentsDownload('invoice'),
  },
});

export default async function attachments(app) {
  app.jobs.add(EXAMINATION, examinationWorker(app, filesOf(app)));
  keepSweeping(app);
  await app.register(routes);
}
