import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { PASSWORD } from './warehouse.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

// Only the given settings reach the command, whatever the shell has set.
export const spawnCommand = (args, { env, cli = CLI } = {}) =>
  spawn(process.execPath, [cli, ...args], { env: { ...env } });

export async function runCommand(args, { input, ...options } = {}) {
  const child = spawnCommand(args, options);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}

// The command must fail, and give its reason in one line after any progress.
export async function assertFails(running, reason) {
  const { code, stderr } = await running;
  assert.equal(code, 1, stderr);
  assert.match(stderr, reason);
  assert.match(stderr, /^(.*%\n)*.*\n$/);
  assert.ok(!stderr.includes(PASSWORD));
}

export const startServe = (t, { dataDir, databaseUrl }, env) =>
  startListening(t, ['serve', '--data', dataDir], {
    env: { DATABASE_URL: databaseUrl, ...env },
  });

// A server as a process of its own on a free port. `stop` answers its exit code.
export async function startListening(t, args, options) {
  const child = spawnCommand([...args, '--port', '0'], options);
  const exited = once(child, 'exit');
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  t.after(() => stop('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  await until(
    () => /listening on \S+\n/.test(output) || child.exitCode !== null,
  );
  const url = output.match(/listening on (\S+)/)?.[1];
  if (!url) {
    throw new Error(output);
  }
  return { url, stop, output: () => output };
}

export async function until(condition) {
  const deadline = Date.now() + 60_000;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Never came true: ${condition}`);
    }
    await sleep(25);
  }
}
