import { hash } from 'node:crypto';
import { ApiError } from '@/domain/api/errors';
import { signInRoutes } from '@/server/accounts/sign-in-routes';
import type { Core } from '@/server/context';
import { createHttpServer, mountApi } from '@/server/http/api';
import { syncRoutes } from '@/server/sync/routes';
import { createMemoryStorage } from './memory-storage';

type Fault = 'offline' | 500 | 409 | null;

type Parts = Pick<Core, 'sendMail'> & {
  now?: Core['now'];
  storage?: Pick<Core, 'accounts' | 'practices' | 'watch'>;
};

/** The product's own sign-in and sync routes over memory, with a switch that makes them fail. */
export function createMemoryServer({
  sendMail,
  now = Date.now,
  storage = createMemoryStorage(),
}: Parts) {
  const core: Core = {
    ...storage,
    settings: { TRIAL_DAYS: 14, CODES_PER_IP_HOUR: 1000 },
    digest: (text) => hash('sha256', text),
    sendMail,
    now,
  };
  let fault: Fault = null;

  const app = createHttpServer({ LOG_LEVEL: 'silent' });
  app.addHook('onRequest', async (request, reply) => {
    if (fault === 'offline') {
      reply.hijack();
      request.socket.destroy();
    } else if (fault === 500) throw new ApiError('internal');
    else if (fault === 409 && request.method === 'POST') throw new ApiError('pull_first');
  });
  mountApi(app, core, (api) => {
    signInRoutes(api, core);
    syncRoutes(api, core);
  });

  return { app, setFault: (next: Fault) => void (fault = next), stop: () => app.close() };
}

export async function startMemoryServer(parts: Parts) {
  const { app, ...controls } = createMemoryServer(parts);
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), ...controls };
}
