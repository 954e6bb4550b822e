import { seedPractice } from '@/dev/seed';
import { serveOnLoopback } from '@/dev/stand-ins/loopback';
import { startSpeechServer } from '@/dev/stand-ins/speech-server';
import { MORNING } from '../../browser/clock';
import { startTestServer } from '../../support/server';

/** The real server, in a process of its own because Jest resolves packages as a phone would. */
async function serve() {
  const speech = await startSpeechServer();
  const server = await startTestServer({
    SPEECH_URL: `${speech.url}/inference`,
    INQUIRIES_PER_IP_HOUR: '1000',
  });
  server.clock.offset = Date.parse(MORNING) - Date.now();

  const requests = {
    code: (email) => server.inbox.codeFor(email),
    seed: async (email) => (await seedPractice(server.context, email, 'Europe/Moscow')).slug,
  };
  const backstage = await serveOnLoopback(async ({ url }, response) => {
    const [, name, email] = url.split('/');
    response.end(await requests[name](email));
  });

  const stop = () => server.stop().finally(() => process.exit());
  process.once('disconnect', stop);
  // Ctrl-C reaches this process too, and the database must still be dropped as Jest goes.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.send({ url: server.url, backstageUrl: backstage.url, clockOffset: server.clock.offset });
}

void serve();
