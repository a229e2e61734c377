import { fileExists, filePart } from '../device/files';
import { request, TIMEOUT_MS } from './client';
import { ApiError } from './errors';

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

/** Sends a stored file, for as long as it keeps making progress. */
export async function upload({ data, file, onProgress, ...config }) {
  const form = await multipart(data, file);
  const stalled = new AbortController();
  let timer;
  const allowMoreTime = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), TIMEOUT_MS);
  };

  allowMoreTime();
  try {
    return await request({
      method: 'post',
      ...config,
      data: form,
      headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: stalled.signal,
      onUploadProgress: ({ progress = 0 }) => {
        allowMoreTime();
        onProgress?.(progress);
      },
    });
  } finally {
    clearTimeout(timer);
  }
}
