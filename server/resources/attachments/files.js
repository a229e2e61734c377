import { picturesIn } from '../../data-folder.js';
import { openFileStore } from '../../files/store.js';

/** The pictures of a server's warehouse, in `files/` under its data folder. */
export const filesOf = ({ db, settings }) =>
  openFileStore(picturesIn(settings.dataDir), fileKey =>
    db
      .selectFrom('attachments')
      .select('id')
      .where('fileKey', '=', fileKey)
      .executeTakeFirst(),
  );

/** The answer does not depend on this: a sweep finishes what fails here. */
export const settleFile = (app, fileKey) =>
  filesOf(app)
    .settle(fileKey)
    .catch(error => app.log.warn(`A file is left for later: ${error.message}`));

const SWEEP_EVERY_MS = 15 * 60 * 1000;

export function keepSweeping(app) {
  let timer;
  const sweep = () =>
    filesOf(app)
      .sweep()
      .catch(error => app.log.warn(`Files were not swept: ${error.message}`));
  app.addHook('onListen', async () => {
    timer ??= setInterval(sweep, SWEEP_EVERY_MS);
    await sweep();
  });
  app.addHook('preClose', async () => clearInterval(timer));
}
