// npm runs this after an install in a checkout, before packing, and when
// installing from a git URL. It builds the browser preview that the server serves.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('node_modules/vite')) {
  const build = spawnSync('npm run preview', {
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  process.exitCode = build.status ?? 1;
} else {
  console.error(
    'The browser preview is not built: it needs the development packages.',
  );
}
