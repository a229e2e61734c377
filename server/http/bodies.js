import multipart from '@fastify/multipart';
import { MAX_PICTURE_BYTES } from '../../rules/limits.js';
import { MAX_TEXT_LENGTH, MAX_UPLOAD_FIELDS } from './limits.js';
import { invalid, malformed, tooLarge } from './refusals/general.js';

const AS_TEXT = { parseAs: 'string' };

export async function acceptBodies(app) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  // HTTP clients label a POST that has no body in all sorts of ways.
  app.addContentTypeParser(
    'application/json',
    AS_TEXT,
    (request, text, done) =>
      text ? parseJson(request, text, done) : done(null, {}),
  );
  app.addContentTypeParser('*', AS_TEXT, (request, text, done) =>
    done(text ? malformed('Send the request as application/json.') : null, {}),
  );
  await app.register(multipart, {
    limits: {
      files: 1,
      fileSize: MAX_PICTURE_BYTES,
      fields: MAX_UPLOAD_FIELDS,
      fieldSize: MAX_TEXT_LENGTH,
    },
  });
}

// The text fields of a multipart request and its one file, in any order.
export async function readUpload(request) {
  if (!request.isMultipart()) {
    throw malformed('Send the picture as multipart/form-data.');
  }
  const fields = [];
  let file;
  try {
    for await (const part of request.parts()) {
      if (part.file) {
        file = await part.toBuffer();
      } else {
        fields.push([part.fieldname, part.value]);
      }
    }
  } catch (error) {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE'
      ? tooLarge('picture', `${MAX_PICTURE_BYTES / 2 ** 20} MB`)
      : malformed('The upload could not be read. Send one picture at a time.');
  }
  if (!file) {
    throw invalid({ file: 'Add a picture.' });
  }
  return { fields: Object.fromEntries(fields), file };
}
