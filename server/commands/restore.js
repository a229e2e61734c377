import { Command } from 'commander';
import { failingTo, refusePostgres, warnOfLost } from '../backup/messages.js';
import { restoreBackup } from '../backup/restore.js';
import { dataOption } from './options.js';
import { showProgress } from './progress.js';

export const restore = new Command('restore')
  .description('bring back the records and files of a backup')
  .argument('<file>', 'an archive that the backup command wrote')
  .addOption(dataOption())
  .option('--force', 'replace the warehouse in the data folder')
  .action(async (file, { data, force }) => {
    refusePostgres('pg_restore');
    const restored = await restoreBackup(file, data, {
      force,
      report: showProgress(),
    }).catch(failingTo(`restore ${file} to ${data}`));
    console.log(
      `Restored the backup of ${restored.createdAt}, with ${restored.pictures} pictures, to ${data}.`,
    );
    if (restored.replacedIn) {
      console.log(
        `The warehouse that it replaces is kept in ${restored.replacedIn} until you delete it.`,
      );
    }
    warnOfLost(restored);
  });
