// Packs the project, installs the file in an empty folder, and runs it there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { SAMPLE_ADMIN, SAMPLE_PASSWORD } from '../server/demo/accounts.js';
import { ok } from '../server/test/support/caller.js';
import {
  runCommand,
  startListening,
  until,
} from '../server/test/support/command.js';
import { callerOver, signInOver } from '../server/test/support/over-http.js';

const ROOT = join(import.meta.dirname, '..');
const SQLITE = 'node_modules/better-sqlite3';
const SQLITE_BINARY = `${SQLITE}/build/Release/better_sqlite3.node`;

const folder = fs.mkdtempSync(join(tmpdir(), 'cargo-tracker-package-'));
after(() => fs.rmSync(folder, { recursive: true, force: true }));
const installed = join(folder, 'node_modules/cargo-tracker');
const cli = join(folder, 'node_modules/.bin/cargo-tracker');

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, encoding: 'utf8' });
const manifestIn = directory =>
  JSON.parse(fs.readFileSync(join(directory, 'package.json')));

const [packed] = JSON.parse(
  npm(ROOT, 'pack', '--json', '--pack-destination', folder),
);
fs.writeFileSync(join(folder, 'package.json'), '{}');
npm(
  folder,
  'install',
  `./${packed.filename}`,
  '--ignore-scripts',
  '--prefer-offline',
  '--no-audit',
);

// The one install script compiles SQLite, for two minutes. The checkout has
// compiled the same version for the same Node already.
assert.equal(
  manifestIn(join(folder, SQLITE)).version,
  manifestIn(join(ROOT, SQLITE)).version,
);
fs.cpSync(join(ROOT, SQLITE_BINARY), join(folder, SQLITE_BINARY));

async function assertServesPreview(server) {
  const nobody = callerOver([server]);
  const page = await ok(nobody.get('/'));
  const assets = [...page.matchAll(/"(\/app\/assets\/[^"]+)"/g)];
  assert.ok(assets.length > 0, 'The address does not open the app.');
  for (const [, asset] of assets) {
    await ok(nobody.get(asset));
  }
  await ok(nobody.get('/docs'));
}

async function succeed(args, input) {
  const { code, stderr } = await runCommand(args, { cli, input });
  assert.equal(code, 0, stderr);
}

test('the package holds the server, and brings only what the server imports', () => {
  const paths = packed.files.map(file => file.path);
  assert.deepEqual(
    paths.filter(path => /(^|\/)(test|src|android|ios|data)\//.test(path)),
    [],
  );
  const source = paths
    .filter(path => /^(server|rules)\/.*\.js$/.test(path))
    .map(path => fs.readFileSync(join(installed, path), 'utf8'))
    .join('');
  const unused = Object.keys(manifestIn(installed).dependencies).filter(
    name => !new RegExp(`['\`]${name}['/]`).test(source),
  );
  assert.deepEqual(unused, [], "The app's libraries go in devDependencies.");
});

test('no install script was skipped but the one for SQLite', () => {
  const { packages } = JSON.parse(
    fs.readFileSync(join(folder, 'package-lock.json')),
  );
  assert.deepEqual(
    Object.keys(packages).filter(path => packages[path].hasInstallScript),
    [SQLITE],
  );
});

test('demo runs, with its preview, fonts and barcode reader', async t => {
  const data = ['--data', join(folder, 'demo')];
  const demo = await startListening(t, ['demo', ...data], { cli });
  await assertServesPreview(demo);
  const admin = await signInOver(demo, SAMPLE_ADMIN.email, SAMPLE_PASSWORD);
  const { items } = await ok(admin.get('/receipts', { status: 'Delivered' }));
  const url = `/receipts/${items.at(-1).id}`;
  assert.match(await ok(admin.get(`${url}/label.pdf`)), /^%PDF/);
  await until(
    async () => (await ok(admin.get(url))).attachments[0].codes?.length > 0,
  );
  await ok(admin.get('/demo/barcodes'));
  assert.equal(await demo.stop(), 0);
});

test('a warehouse is started, backed up, restored and served', async t => {
  const [first, second] = ['first', 'second'].map(name => [
    '--data',
    join(folder, name),
  ]);
  const archive = join(folder, 'backup.tar.gz');
  const { email, displayName } = SAMPLE_ADMIN;
  await succeed(
    ['add-admin', '--email', email, '--name', displayName, ...first],
    SAMPLE_PASSWORD,
  );
  await succeed(['backup', archive, ...first]);
  await succeed(['restore', archive, ...second]);

  const server = await startListening(t, ['serve', ...second], { cli });
  await assertServesPreview(server);
  await signInOver(server, email, SAMPLE_PASSWORD);
  assert.equal(await server.stop(), 0);
});
