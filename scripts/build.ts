import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { exportApp, exportWebApp, ROOT } from './web';

const DIST = join(ROOT, 'dist');

async function buildRelease() {
  await rm(DIST, { recursive: true, force: true });

  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['main', 'staff', 'pdf-text'].map((name) => `server/entries/${name}.ts`),
    outdir: join(DIST, 'server'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    metafile: true,
    logLevel: 'error',
  });
  await cp(join(ROOT, 'server/demo/files'), join(DIST, 'server/demo-files'), { recursive: true });
  await writeFile(
    join(DIST, 'server/sources.json'),
    JSON.stringify({ sources: Object.keys(metafile.inputs) }),
  );
  console.log('Built dist/server');

  await exportWebApp('.', join(DIST, 'web'));
  console.log('Built dist/web');

  // The Hermes compiler has no build for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await exportApp('.', join(DIST, 'phones'), [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    'external',
    ...bytecode,
  ]);
  console.log('Built dist/phones');
}

void buildRelease();
