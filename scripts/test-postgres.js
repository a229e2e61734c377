// Runs the server's tests on PostgreSQL: the one in DATABASE_URL, whose user
// must be allowed to create databases, or else a throwaway cluster.
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const TESTS = fileURLToPath(new URL('../server/test', import.meta.url));
const WITHOUT_DATABASE = ['blur.test.js', 'pictures.test.js'];
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function runTests(databaseUrl) {
  const named = process.argv.slice(2);
  const all = readdirSync(TESTS, { recursive: true })
    .filter(
      file => file.endsWith('.test.js') && !WITHOUT_DATABASE.includes(file),
    )
    .map(file => path.join(TESTS, file));
  const { status } = spawnSync(
    process.execPath,
    [
      '--test',
      '--test-force-exit',
      '--test-reporter=spec',
      '--test-concurrency=3',
      ...(named.length > 0 ? named : all),
    ],
    { stdio: 'inherit', env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  return status ?? 1;
}

// Debian keeps the server's programs off the PATH.
function programFolder() {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
    : [];
  return [
    ...versions.map(version => path.join(DEBIAN_VERSIONS, version, 'bin')),
    ...process.env.PATH.split(path.delimiter),
  ].find(folder => existsSync(path.join(folder, 'initdb')));
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid?.() !== 0) {
    return {};
  }
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function runOnThrowawayCluster() {
  const programs = programFolder();
  if (!programs) {
    console.error('Install PostgreSQL, or set DATABASE_URL to a running one.');
    return 1;
  }
  const cluster = mkdtempSync(path.join(tmpdir(), 'cargo-tracker-postgres-'));
  const user = unprivilegedUser();
  if (user.uid) {
    chownSync(cluster, user.uid, user.gid);
  }
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), ['-D', cluster, ...args], {
      cwd: cluster,
      ...user,
    });
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k '' -c fsync=off -c max_connections=300`;
  // Ctrl-C stops the tests; this process stays to remove the cluster.
  process.on('SIGINT', () => {});
  try {
    run(
      'initdb',
      '-U',
      'cargo',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-locale',
      '--no-sync',
    );
    run('pg_ctl', '-w', '-l', 'server.log', '-o', options, 'start');
    try {
      return runTests(`postgres://cargo@127.0.0.1:${port}/postgres`);
    } finally {
      run('pg_ctl', '-m', 'immediate', 'stop');
    }
  } finally {
    rmSync(cluster, { recursive: true, force: true });
  }
}

process.exitCode = process.env.DATABASE_URL
  ? runTests(process.env.DATABASE_URL)
  : await runOnThrowawayCluster();
