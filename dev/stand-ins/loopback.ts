import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Answers only this machine, and only under its own name, so no web page can read it. */
export async function serveOnLoopback(handle: RequestListener) {
  const server = createServer((request, response) =>
    /^(127\.0\.0\.1|localhost):/.test(request.headers.host ?? '')
      ? handle(request, response)
      : response.writeHead(403).end(),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
