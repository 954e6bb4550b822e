import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { preparePublicFolder, spawnExpo } from '@/scripts/web';
import { runEntry } from '@/server/entries/release';
import { SetupError } from '@/server/settings';
import { TEST_LOGIN } from './fixtures';
import { devDatabaseUrl } from './postgres';
import { seedPractice } from './seed';
import { startDevServer } from './server';

function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new SetupError('--lan needs a network that the phone is on too.');
  return found.address;
}

async function requireFreePort(port: string) {
  const probe = createServer().listen(Number(port), 'localhost');
  await once(probe, 'listening').catch(() =>
    Promise.reject(new SetupError(`Port ${port} is in use. Set APP_PORT to another.`)),
  );
  await once(probe.close(), 'close');
}

runEntry(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const { PORT = '4000', APP_PORT = '8081' } = process.env;
  const host = lan ? lanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${PORT}`;
  await requireFreePort(APP_PORT);

  const server = await startDevServer(
    {
      MEDIA_DIR: join(__dirname, '.data/media'),
      PUBLIC_URL: apiUrl,
      ...process.env,
      DATABASE_URL: devDatabaseUrl(),
      HOST: lan ? '0.0.0.0' : '127.0.0.1',
      PORT,
    },
    { appOrigins: ['localhost', '127.0.0.1'].map((name) => `http://${name}:${APP_PORT}`) },
    ({ to, subject, code }) =>
      console.log(code ? `Code for ${to}: ${code}` : `Mail to ${to}: ${subject}`),
  );
  const account = await seedPractice(
    server.context,
    TEST_LOGIN,
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  await preparePublicFolder('dev');

  const expo = spawnExpo(['start', 'dev', '--port', APP_PORT, lan ? '--lan' : '--localhost'], {
    EXPO_PUBLIC_DEV_API_URL: apiUrl,
    // One bundle, so that every screen can be tried with the network off.
    EXPO_NO_METRO_LAZY: '1',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  console.log(`
  Kreslo
  Open         http://localhost:${APP_PORT}
  Sign in as   ${TEST_LOGIN} for a lived-in practice, or any other address for a new one.
               The code is printed here.
  Mail         ${server.inbox.pageUrl}
  Processor    ${server.processor.url}
  Public page  ${apiUrl}/p/${account.slug}
  API          ${apiUrl}/api
  Ctrl-C ends everything.
`);

  const [code] = await once(expo, 'exit');
  await server.stop();
  process.exit(expo.killed ? 0 : code);
});
