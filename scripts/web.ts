import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { build } from 'esbuild';

export const ROOT = resolve(__dirname, '..');

/** Workers are bundled apart, because Metro moves shared modules out of a worker's chunk. */
export async function preparePublicFolder(project: string) {
  const outdir = join(ROOT, project, 'public/workers');
  const options = {
    absWorkingDir: ROOT,
    outdir,
    bundle: true,
    minify: true,
    target: 'es2022',
    logLevel: 'error',
  } as const;
  await build({ ...options, entryPoints: ['lib/db/worker/start-early.ts'] });
  await build({
    ...options,
    format: 'esm',
    entryPoints: {
      'store-worker': 'lib/db/worker/store-worker.ts',
      'pdf-worker': 'pdfjs-dist/legacy/build/pdf.worker.mjs',
    },
  });
  await cp(
    require.resolve('@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm'),
    join(outdir, 'mc-wa-sqlite.wasm'),
  );
  // The decoders of scanned pages.
  for (const name of ['jbig2.wasm', 'openjpeg.wasm', 'qcms_bg.wasm']) {
    await cp(require.resolve(`pdfjs-dist/wasm/${name}`), join(outdir, name));
  }
  if (project !== '.') await cp(join(ROOT, 'public/index.html'), join(outdir, '../index.html'));
}

export const spawnExpo = (
  args: string[],
  environment: Record<string, string>,
  options?: SpawnOptions,
) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    ...options,
  });

export async function exportApp(
  project: string,
  outDir: string,
  args: string[],
  environment: Record<string, string> = {},
) {
  const expo = spawnExpo(['export', '--output-dir', outDir, ...args], environment, {
    cwd: join(ROOT, project),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [log, [code]] = await Promise.all([expo.stdout!.toArray(), once(expo, 'exit')]);
  if (code !== 0) throw new Error(`expo export failed:\n${log.join('')}`);
}

/** Exports a project's web app, with the service worker that lets it open with no network. */
export async function exportWebApp(project: string, outDir: string) {
  await preparePublicFolder(project);
  await exportApp(project, outDir, ['--platform', 'web']);

  const page = join(outDir, 'index.html');
  await writeFile(
    join(outDir, 'go-offline.js'),
    "addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));\n",
  );
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace(
      '</body>',
      '<script src="/go-offline.js" defer></script></body>',
    ),
  );
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: join(outDir, 'sw.js'),
    globDirectory: outDir,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//, /^\/p\//],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });

  for (const name of await readdir(outDir, { recursive: true })) {
    if (!/\.(js|wasm|ttf)$/.test(name)) continue;
    await writeFile(
      join(outDir, `${name}.gz`),
      await promisify(gzip)(await readFile(join(outDir, name))),
    );
  }
}
