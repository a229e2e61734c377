import { object } from 'yup';
import { choice, recordId } from './fields.js';

export const PARENT_TYPES = ['receipt', 'invoice', 'deliveryNote', 'movement'];
export const ATTACHMENT_KINDS = ['photo', 'signature', 'document'];

export const attachmentSchema = object({
  id: recordId(),
  parentType: choice(PARENT_TYPES).required(
    'Say what kind of record the picture belongs to.',
  ),
  parentId: recordId().required('Say which record the picture belongs to.'),
  kind: choice(ATTACHMENT_KINDS)
    .required('Say whether this is a photo, a signature or a document.')
    .test(
      'signature',
      'A signature belongs to a movement.',
      (kind, { parent }) =>
        kind !== 'signature' || parent.parentType === 'movement',
    ),
});
