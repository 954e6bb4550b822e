import fastifyStatic from '@fastify/static';
import { ApiError } from '@/domain/api/errors';
import type { Api } from './api';

const HASHED_FILE = /[-.][0-9a-f]{32}\b/;

export function serveWebApp(app: Api, webDir: string | undefined) {
  if (webDir) {
    app.register(fastifyStatic, {
      root: webDir,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
    });
    app.addHook('onSend', async (request, reply) => {
      if (reply.hasHeader('cache-control')) return;
      const lasting = reply.statusCode === 200 && HASHED_FILE.test(request.routeOptions.url ?? '');
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/api\/|^[^?]*\./.test(request.url);
    if (!webDir || !isScreen) throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
}
