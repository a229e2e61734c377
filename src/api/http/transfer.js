import { request, TIMEOUT_MS } from './client';

/**
 * A request that sends or fetches a file, for as long as it keeps making
 * progress. `onProgress` follows the sending, from 0 to 1.
 */
export async function transfer({ onProgress, ...config }) {
  const stalled = new AbortController();
  let timer;
  let ended = false;
  function allowMoreTime() {
    clearTimeout(timer);
    if (!ended) {
      timer = setTimeout(() => stalled.abort(), TIMEOUT_MS);
    }
  }

  allowMoreTime();
  try {
    return await request({
      ...config,
      timeout: 0,
      signal: stalled.signal,
      onDownloadProgress: allowMoreTime,
      onUploadProgress: ({ progress = 0 }) => {
        allowMoreTime();
        // Axios throttles these reports, so one can come after the answer.
        if (!ended) {
          onProgress?.(progress);
        }
      },
    });
  } finally {
    ended = true;
    clearTimeout(timer);
  }
}
