#!/usr/bin/env node
import { program } from 'commander';
import { addAdmin } from './commands/add-admin.js';
import { backup } from './commands/backup.js';
import { demo } from './commands/demo.js';
import { restore } from './commands/restore.js';
import { serve } from './commands/serve.js';
import { Refusal } from './http/refusals/refusal.js';
import { OperatorError } from './operator-error.js';

program
  .name('cargo-tracker')
  .description(
    "The server of Cargo Tracker, a freight forwarder's warehouse app.",
  )
  .addCommand(serve)
  .addCommand(demo)
  .addCommand(addAdmin)
  .addCommand(backup)
  .addCommand(restore)
  .addHelpText(
    'after',
    '\nSettings, from the environment: DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL, TRUST_PROXY, RATE_LIMIT',
  );

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal)) {
    throw error;
  }
  program.error(error.message);
}
