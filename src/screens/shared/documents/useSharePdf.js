import { download } from '../../../api/http/download';
import { writeBytes } from '../../../device/files';
import { shareFile } from '../../../device/share';
import { cacheFile } from '../../../store/cacheFolder';
import { fillCacheFile } from '../../../store/pictures';
import { useTask } from '../saving/useTask';

async function sharePdf(url, title) {
  // One name for every PDF, so that they do not pile up.
  const name = await fillCacheFile(cacheFile('shared.pdf'), async file =>
    writeBytes(file, await download(url)),
  );
  await shareFile({ name, as: `${title}.pdf`, type: 'application/pdf' });
}

function explain(failure) {
  throw failure.unreachable
    ? new Error('No connection. The PDF comes from the server.')
    : failure;
}

/** `share(url, 'WR1042-label')` downloads a PDF and opens the share sheet. */
export function useSharePdf() {
  const { run, busy } = useTask();
  const share = (url, title) => run(() => sharePdf(url, title).catch(explain));
  return { share, busy };
}
