import { Command } from 'commander';
import { readSettings } from '../settings.js';
import { startServer } from '../start.js';
import { dataOption, hostOption, portOption } from './options.js';

async function adviceFor({ db, settings }) {
  const admin = await db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return [
    !admin &&
      'Nobody can sign in yet. Run: cargo-tracker add-admin --email EMAIL --name NAME',
    !settings.smtpUrl && 'SMTP_URL is not set, so no email will be sent.',
    settings.smtpUrl &&
      !settings.publicUrl &&
      'PUBLIC_URL is not set, so password reset links will use the address above.',
  ].filter(Boolean);
}

export const serve = new Command('serve')
  .description('run the server')
  .addOption(dataOption())
  .addOption(portOption())
  .addOption(hostOption())
  .action(async ({ data, port, host }) => {
    const settings = readSettings(process.env, { dataDir: data });
    const app = await startServer(settings, { port, host });
    console.log(`Cargo Tracker is listening on ${app.listeningOrigin}`);
    for (const advice of await adviceFor(app)) {
      console.log(advice);
    }
  });
