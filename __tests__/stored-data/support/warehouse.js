// A warehouse on disk, run by the real commands.
import { execFileSync, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { folder } from '../../support/native/state';
import { callerOn } from '../../support/server';

export const ADMIN = {
  email: 'admin@example.com',
  password: 'sample password',
};

const LISTS = [
  'agents',
  'staff',
  'trackings',
  'receipts',
  'dispatches',
  'delivery-notes',
  'invoices',
];

const commandLine = args => [
  'server/cli.js',
  ...args,
  '--data',
  folder('warehouse'),
];

export const run = (args, input) =>
  execFileSync(process.execPath, commandLine(args), {
    input,
    env: {},
    stdio: 'pipe',
  });

let child;

afterEach(async () => {
  if (child?.kill()) {
    await once(child, 'exit');
  }
});

export async function serve() {
  child = spawn(process.execPath, commandLine(['serve', '--port', '0']), {
    env: {},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [line] = await once(createInterface(child.stdout), 'line');
  const [url] = line.match(/http\S+/);
  return { url, admin: await callerOn(url, ADMIN) };
}

/** Every record's address, and that of every picture which one names. */
export async function addressesIn({ admin }) {
  const addresses = ['/movements', '/email-requests'];
  for (const list of LISTS) {
    const { items } = await admin.get(`/${list}`);
    addresses.push(...items.map(({ id }) => `/${list}/${id}`));
  }
  const answers = await Promise.all(addresses.map(path => admin.get(path)));
  const pictures = answers
    .flatMap(answer => answer.items ?? answer)
    .flatMap(record => record.attachments ?? [])
    .map(({ id }) => `/attachments/${id}/file`);
  return [...new Set([...addresses, ...pictures])];
}

async function digestOf({ url, admin }, path) {
  const response = await fetch(url + path, {
    headers: { Authorization: `Bearer ${admin.token}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return `${response.status} ${createHash('sha256').update(bytes).digest('hex')}`;
}

export const answersAt = async (server, addresses) =>
  Object.fromEntries(
    await Promise.all(
      addresses.map(async path => [
        path,
        await (path.endsWith('/file')
          ? digestOf(server, path)
          : server.admin.get(path)),
      ]),
    ),
  );
