import { statSync } from 'node:fs';
import path from 'node:path';
import { Command } from 'commander';
import { NotABackup, readArchive } from '../backup/archive.js';
import { createBackup } from '../backup/create.js';
import { failingTo, refusePostgres, warnOfLost } from '../backup/messages.js';
import { hasDatabase } from '../data-folder.js';
import { OperatorError } from '../operator-error.js';
import { dataOption } from './options.js';
import { showProgress } from './progress.js';

// Only an earlier backup is replaced, so a slip in the name destroys nothing.
async function refuseOtherFile(file) {
  if (statSync(file, { throwIfNoEntry: false })?.size > 0) {
    await readArchive(file, () => {}).catch(error => {
      throw error instanceof NotABackup
        ? new OperatorError(
            `${file} exists and is not a backup. Choose another name.`,
          )
        : error;
    });
  }
}

export const backup = new Command('backup')
  .description(
    'save records and files in one archive; the server may keep running',
  )
  .argument('<file>', 'the archive to write, such as warehouse.tar.gz')
  .addOption(dataOption())
  .action(async (file, { data }) => {
    refusePostgres('pg_dump');
    if (!hasDatabase(data)) {
      throw new OperatorError(
        `There is no warehouse in ${data}. Name its folder with --data.`,
      );
    }
    const contents = await refuseOtherFile(file)
      .then(() => createBackup(data, path.resolve(file), showProgress()))
      .catch(failingTo(`back up ${data} to ${file}`));
    console.log(
      `Saved the records and ${contents.pictures} pictures to ${file}.`,
    );
    warnOfLost(contents);
  });
