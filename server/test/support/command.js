import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

// Only the given settings reach the command, whatever the shell has set.
const start = (args, env) =>
  spawn(process.execPath, [CLI, ...args], { env: { ...env } });

export async function runCommand(args, { env, input } = {}) {
  const child = start(args, env);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}

// `serve` as a process of its own on a free port. `stop` answers its exit code.
export async function startServe(t, { dataDir, databaseUrl }, env) {
  const child = start(['serve', '--port', '0', '--data', dataDir], {
    DATABASE_URL: databaseUrl,
    ...env,
  });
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
