import { fork } from 'node:child_process';

export default async function startServer() {
  const server = fork(new URL('server.ts', import.meta.url), { execArgv: ['--import', 'tsx'] });
  globalThis.phoneTestServer = server;
  const details = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The test server did not start')));
  });
  process.env.PHONE_TEST_SERVER = JSON.stringify(details);
}
