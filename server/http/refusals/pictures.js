import { MAX_ATTACHMENTS, MAX_PICTURE_PX } from '../../../rules/limits.js';
import { fieldRefusal, Refusal } from './refusal.js';

const badFile = (code, message) => fieldRefusal(code, 'file', message);

export const emptyPicture = () =>
  badFile('empty_picture', 'The file is empty. Take the picture again.');

export const wrongPictureFormat = formats =>
  badFile(
    'wrong_picture_format',
    `The file is not a ${formats.join(' or ')} picture.`,
  );

export const damagedPicture = () =>
  badFile(
    'damaged_picture',
    'The picture is cut off or damaged. Take it again.',
  );

export const oversizedPicture = ({ width, height }) =>
  badFile(
    'oversized_picture',
    `The picture is too large at ${width} × ${height} pixels. Its long side can be at most ${MAX_PICTURE_PX}.`,
  );

export const blankSignature = () =>
  badFile(
    'blank_signature',
    'The signature is blank or only a dot. Ask for it again.',
  );

export const alreadySigned = () =>
  new Refusal(
    422,
    'already_recorded',
    'This movement is already recorded, so a signature cannot be added to it.',
  );

export const attachmentsFull = thing =>
  new Refusal(
    422,
    'attachments_full',
    `This ${thing} already has ${MAX_ATTACHMENTS} attachments, which is the limit. Delete one to add another.`,
  );

export const signatureKept = () =>
  new Refusal(422, 'signature_kept', 'A signature cannot be deleted.');

export const notTheUploader = () =>
  new Refusal(
    403,
    'not_the_uploader',
    'You can delete only the pictures that you added.',
  );

export const noDocuments = thing =>
  new Refusal(422, 'no_documents', `This ${thing} has no documents yet.`);

export const diskFull = () =>
  new Refusal(
    507,
    'disk_full',
    "The server's disk is full, so nothing was changed. Tell the warehouse, and try again later.",
  );
