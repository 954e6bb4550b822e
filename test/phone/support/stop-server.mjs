import { once } from 'node:events';

export default async function stopServer() {
  const server = globalThis.phoneTestServer;
  const exited = once(server, 'exit');
  server.disconnect();
  await exited;
}
