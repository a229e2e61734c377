import { Command } from 'commander';
import { isSample } from '../data-folder.js';
import { OperatorError } from '../operator-error.js';
import { readSettings } from '../settings.js';
import { startServer } from '../start.js';
import { dataOption, hostOption, portOption } from './options.js';

const LOOPBACK = /^(localhost|127\.[\d.]+|::1)$/;

// The sample warehouse may be looked at on this machine, and no further.
function guardSample({ dataDir, trustProxy }, host) {
  if (!isSample(dataDir)) {
    return;
  }
  const danger = `${dataDir} holds the sample warehouse, whose passwords are public. Start a real one in another folder with --data.`;
  if (trustProxy || !LOOPBACK.test(host)) {
    throw new OperatorError(danger);
  }
  console.error(`Warning: ${danger}`);
}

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
    guardSample(settings, host);
    const app = await startServer(settings, { port, host });
    console.log(`Cargo Tracker is listening on ${app.listeningOrigin}`);
    for (const advice of await adviceFor(app)) {
      console.log(advice);
    }
  });
