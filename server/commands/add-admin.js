import { createInterface } from 'node:readline';
import { Command } from 'commander';
import { newStaffSchema } from '../../rules/schemas/staff.js';
import { openDatabase } from '../db/open.js';
import { inTransaction } from '../db/transaction.js';
import { OperatorError } from '../operator-error.js';
import { hashPassword } from '../resources/auth/passwords.js';
import { createStaff } from '../resources/staff/operations.js';
import { readSettings } from '../settings.js';
import { dataOption } from './options.js';

// With no `output`, readline does not echo what is typed.
async function readPassword() {
  const { stdin, stderr } = process;
  const terminal = Boolean(stdin.isTTY);
  const reader = createInterface({ input: stdin, terminal });
  const lines = reader[Symbol.asyncIterator]();
  async function ask(prompt) {
    if (terminal) {
      stderr.write(prompt);
    }
    const { value } = await lines.next();
    if (terminal) {
      stderr.write('\n');
    }
    if (!value?.trim()) {
      throw new OperatorError('No password was given.');
    }
    return value;
  }
  try {
    const password = await ask('Password: ');
    if (terminal && password !== (await ask('Once more: '))) {
      throw new OperatorError('The two passwords differ.');
    }
    return password;
  } finally {
    reader.close();
  }
}

const checked = values =>
  newStaffSchema.validate(values).catch(({ path, message }) => {
    throw new OperatorError(
      path === 'password' ? `Password: ${message}` : message,
    );
  });

export const addAdmin = new Command('add-admin')
  .description(
    'add an administrator; asks for the password, or reads it from standard input',
  )
  .requiredOption('--email <email>', 'the email to sign in with')
  .requiredOption('--name <name>', 'the name that the log shows')
  .addOption(dataOption())
  .action(async ({ email, name, data }) => {
    const settings = readSettings(process.env, { dataDir: data });
    const details = await checked({ email, displayName: name });
    const { password } = await checked({
      ...details,
      password: await readPassword(),
    });
    const passwordHash = await hashPassword(password);

    const db = await openDatabase(settings);
    await inTransaction(db, trx =>
      createStaff(trx, null, { ...details, passwordHash }),
    ).finally(() => db.destroy());
    console.log(`${details.email} can now sign in as an administrator.`);
  });
