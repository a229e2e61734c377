import { fileExists, filePart } from '../../device/files';
import { ApiError } from './errors';
import { transfer } from './transfer';

async function multipart(fields, { name, type }) {
  // The phone reports a missing file as a network failure, so ask first.
  if (!(await fileExists(name))) {
    throw new ApiError({
      status: 410,
      message: 'The picture is no longer on this phone. Take it again.',
    });
  }
  const form = new FormData();
  Object.entries(fields ?? {}).forEach(([key, value]) =>
    form.append(key, value),
  );
  form.append('file', await filePart(name, type));
  return form;
}

export const upload = async ({ data, file, ...config }) =>
  transfer({
    method: 'post',
    ...config,
    data: await multipart(data, file),
    headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
  });
