import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { ensureDatabase } from '@/dev/postgres';
import { startInbox } from '@/dev/stand-ins/inbox';
import { startProcessor } from '@/dev/stand-ins/processor';
import { releaseSettings } from '../../support/release-settings';
import { throwawayStorage } from '../../support/server';

/** Bundles the server once for a test file. Each call of the result is a fresh installation. */
export function bundledRelease(main = 'server/entries/main.ts') {
  let dist;
  beforeAll(async () => {
    dist = await mkdtemp(join(tmpdir(), 'kreslo-dist-'));
    await build({
      entryPoints: {
        main,
        staff: 'server/entries/staff.ts',
        'pdf-text': 'server/entries/pdf-text.ts',
      },
      outdir: join(dist, 'server'),
      bundle: true,
      platform: 'node',
      logLevel: 'error',
    });
    await cp('server/demo/files', join(dist, 'server/demo-files'), { recursive: true });
    await mkdir(join(dist, 'web'));
    await writeFile(join(dist, 'web/index.html'), '<!doctype html><title>The web app</title>');
  });
  afterAll(() => rm(dist, { recursive: true, force: true }));
  return () => install(dist);
}

async function install(dist) {
  const { storage, discard } = await throwawayStorage();
  await ensureDatabase(storage.DATABASE_URL);
  const inbox = await startInbox();
  const processor = await startProcessor();
  const settings = {
    ...releaseSettings(storage, inbox),
    ANALYSIS_URL: `${processor.url}/v1`,
    ANALYSIS_MODEL: 'stand-in',
  };
  const started = [];
  onTestFinished(async () => {
    await Promise.all(started.map((each) => each.signal('SIGKILL')));
    inbox.stop();
    processor.stop();
    await discard();
  });

  function run(entry, args, overrides) {
    const child = spawn(process.execPath, [join(dist, 'server', entry), ...args], {
      env: { ...settings, ...overrides },
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (output += text));
    const ended = once(child, 'close').then(([code]) => ({ code, output }));
    const running = {
      child,
      ended,
      output: () => output,
      signal: (name) => (child.kill(name), ended),
    };
    started.push(running);
    return running;
  }

  const staff = (args, overrides) => run('staff.js', args, overrides).ended;

  return {
    settings,
    inbox,
    processor,
    staff,
    /** Resolves once it listens; rejects with its exit code and output if it refuses to. */
    start: (overrides) =>
      new Promise((resolve, reject) => {
        const server = run('main.js', [], overrides);
        server.child.stdout.on('data', function look() {
          const url = /listening at (http:[^"]+)"/.exec(server.output())?.[1];
          if (!url) return;
          server.child.stdout.off('data', look);
          resolve({ ...server, url, inbox });
        });
        server.ended.then(({ code, output }) => reject(new Error(`Exit ${code}: ${output}`)));
      }),
    /** Returns the staff command as the new member runs it. */
    async hire(name, by = (args) => staff([...args, '--reason', 'first member'])) {
      const [, STAFF_SECRET] = /STAFF_SECRET=(\S+)/.exec((await by(['add-staff', name])).output);
      return (args, overrides) =>
        staff([...args, '--as', name, '--reason', 'maintenance'], { STAFF_SECRET, ...overrides });
    },
  };
}
