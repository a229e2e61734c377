// Checks as much of both phone apps as can be built without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';

const ROOT = join(import.meta.dirname, '..');
const OUT = join(ROOT, 'dist/phone');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTES = 6_000_000;
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const SERVER_OR_BROWSER_CODE = [
  /^(server|web|e2e|bench|__tests__)\//,
  /\.web\.[jt]sx?$/,
  /node_modules\/(@fastify|fastify|kysely|sharp|pdfkit|nodemailer)\//,
  /node_modules\/(react-dom|react-native-web|zxing-wasm|idb-keyval|signature_pad)\//,
];

const installed = (...parts) => join(ROOT, 'node_modules', ...parts);
const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));
const run = (program, args) =>
  promisify(execFile)(program, args, { cwd: ROOT, maxBuffer: 2 ** 26 });
const node = (script, args) =>
  run(process.execPath, [installed(script), ...args]);
const asFlags = options =>
  Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);

// The app's libraries are devDependencies, so that a server installs none of them.
const { dependencies, devDependencies } = readJson(join(ROOT, 'package.json'));
const libraries = Object.keys({ ...dependencies, ...devDependencies });
const nativeLibraries = libraries.filter(name =>
  fs
    .readdirSync(installed(name))
    .some(file => file.endsWith('.podspec') && name !== 'react-native'),
);

async function checkAutolinking() {
  const config = JSON.parse(
    (await node('react-native/cli.js', ['config'])).stdout,
  );
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `The ${platform} project was not found.`);
    const unlinked = nativeLibraries.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert(unlinked.length === 0, `Not linked on ${platform}: ${unlinked}`);
  }
  return `${nativeLibraries.length} native libraries linked on both platforms`;
}

async function checkCodegen(platform) {
  const outputPath = join(OUT, platform, 'codegen');
  await node(
    'react-native/scripts/generate-codegen-artifacts.js',
    asFlags({ path: ROOT, targetPlatform: platform, outputPath }),
  );
  const generated = fs.readdirSync(outputPath, { recursive: true }).join('\n');
  const specs = nativeLibraries.flatMap(
    name => readJson(installed(name, 'package.json')).codegenConfig?.name ?? [],
  );
  const missing = specs.filter(spec => !generated.includes(spec));
  assert(missing.length === 0, `No code was generated for: ${missing}`);
  return `${specs.length} specs generated`;
}

async function checkBundle(platform) {
  const bundle = join(OUT, platform, 'index.bundle');
  await node('react-native/cli.js', [
    'bundle',
    ...asFlags({
      platform,
      dev: 'false',
      minify: 'false',
      'entry-file': 'index.js',
      'bundle-output': bundle,
      'sourcemap-output': `${bundle}.map`,
    }),
  ]);
  const strays = readJson(`${bundle}.map`)
    .sources.map(source => relative(ROOT, source).replaceAll('\\', '/'))
    .filter(source =>
      SERVER_OR_BROWSER_CODE.some(pattern => pattern.test(source)),
    );
  assert(
    strays.length === 0,
    `Server or browser code in the bundle:\n${strays.join('\n')}`,
  );

  // As in a release build, the source map takes the debug information out of the bytecode.
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  await run(installed('hermes-compiler/hermesc', HERMESC), [
    ...flags,
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  const { size } = fs.statSync(`${bundle}.hbc`);
  const summary = `${(size / 1e6).toFixed(2)} MB of Hermes bytecode`;
  assert(
    size < MAX_BYTES,
    `${summary} is over the limit of ${MAX_BYTES / 1e6} MB.`,
  );
  return summary;
}

async function step(title, check) {
  process.stdout.write(`${title}... `);
  try {
    console.log(await check());
  } catch (error) {
    console.log(`failed\n${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}

fs.rmSync(OUT, { recursive: true, force: true });
await step('Autolinking', checkAutolinking);
for (const platform of PLATFORMS) {
  fs.mkdirSync(join(OUT, platform), { recursive: true });
  await step(`Codegen for ${platform}`, () => checkCodegen(platform));
  await step(`Release bundle for ${platform}`, () => checkBundle(platform));
}
