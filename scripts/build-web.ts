import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'tsdown';

const root = fileURLToPath(new URL('..', import.meta.url));
const frontend = path.join(root, 'frontend');
const staging = path.join(frontend, '.expo/web-export');
const output = path.join(root, 'dist/web');

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf)$/;
/** Quality 11 saves a tenth more, and takes over ten times as long. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function exportApp(): Promise<void> {
  // Metro keeps its cache in the temp folder. With its own, a checkout never reads another's.
  const temp = path.join(frontend, '.expo/cache');
  await mkdir(temp, { recursive: true });
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', staging], {
    cwd: frontend,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: temp, TEMP: temp },
  });
}

async function builtFiles(): Promise<string[]> {
  const entries = await readdir(staging, { recursive: true, withFileTypes: true });
  return entries.filter((e) => e.isFile()).map((e) => path.join(e.parentPath, e.name));
}

async function writeServiceWorker(): Promise<void> {
  const paths = (await builtFiles()).sort();
  const hash = createHash('sha256');
  for (const file of paths) hash.update(await readFile(file));
  const files = paths.map((file) => path.relative(staging, file).split(path.sep).join('/'));
  await build({
    config: false,
    entry: path.join(frontend, 'web/service-worker.ts'),
    outDir: staging,
    outputOptions: { entryFileNames: 'service-worker.js' },
    format: 'iife',
    platform: 'browser',
    define: { BUILD: JSON.stringify({ version: hash.digest('hex').slice(0, 16), files }) },
    clean: false,
    dts: false,
    logLevel: 'warn',
  });
}

async function writeCompressedTwins(file: string): Promise<void> {
  const bytes = await readFile(file);
  const [br, gz] = await Promise.all([
    promisify(brotliCompress)(bytes, BROTLI),
    promisify(gzip)(bytes),
  ]);
  await Promise.all([writeFile(`${file}.br`, br), writeFile(`${file}.gz`, gz)]);
}

await exportApp();
await writeServiceWorker();
const compressible = (await builtFiles()).filter((file) => COMPRESSIBLE.test(file));
await Promise.all(compressible.map(writeCompressedTwins));

// A failed build leaves the last good one in place.
await rm(output, { recursive: true, force: true });
await mkdir(path.dirname(output), { recursive: true });
await rename(staging, output);
console.log(`Built ${path.relative(root, output)}`);
