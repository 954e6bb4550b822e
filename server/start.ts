import compress from '@fastify/compress';
import cors from '@fastify/cors';
import type { FastifyRequest } from 'fastify';
import { accountRoutes } from './accounts/account-routes';
import { createPgAccounts } from './accounts/pg-accounts';
import { signInRoutes } from './accounts/sign-in-routes';
import { analysisRoutes } from './analysis/routes';
import type { Context, Parts } from './context';
import { openKeyring } from './crypto/keyring';
import { openStorage } from './db/database';
import { awaitsAfterRestore } from './db/restore-mark';
import { demoRoutes } from './demo/routes';
import { startHousekeeping } from './housekeeping';
import { aboutRoutes, describeApi } from './http/about-routes';
import { createHttpServer, mountApi } from './http/api';
import { addSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { createMailer } from './mail/smtp';
import { mediaRoutes } from './media/routes';
import { publicInquiryRoutes, publicPageRoutes } from './public-page/routes';
import { storesFor } from './purchases/purchases';
import { purchaseRoutes } from './purchases/routes';
import { SetupError, type Settings } from './settings';
import { speechRoutes } from './speech/routes';
import { createPgPractices } from './sync/pg-practices';
import { syncRoutes } from './sync/routes';
import { listenForWakeups } from './sync/wakeups';

const SHUTDOWN_GRACE = 10_000;

async function connect(settings: Settings, environment: string) {
  const storage = await openStorage(settings, environment);
  const wakeups = await listenForWakeups(settings.DATABASE_URL);
  const disconnect = () => wakeups.stop().then(() => storage.db.destroy());
  try {
    // Only now is the servers' lock held, and the key may have been rotated while we waited for it.
    await openKeyring(storage.db, settings.MASTER_KEY, environment);
    if (await awaitsAfterRestore(storage.db)) {
      throw new SetupError(
        'This database was restored from a backup. Run `npm run staff -- after-restore` first.',
      );
    }
  } catch (error) {
    await disconnect();
    throw error;
  }
  return { storage, watch: wakeups.watch, disconnect };
}

export async function startServer(settings: Settings, parts: Parts) {
  const stores = { ...storesFor(settings), ...parts.extraStores };
  const { storage, watch, disconnect } = await connect(settings, parts.environment);
  const context: Context = {
    ...storage,
    settings,
    parts,
    accounts: createPgAccounts(storage),
    practices: createPgPractices(storage),
    watch,
    sendMail: createMailer(settings),
    digest: storage.keyring.digest,
    now: parts.now ?? Date.now,
  };

  const app = createHttpServer(settings);
  const housekeeping = startHousekeeping(context, stores, app.log);
  await addSecurityHeaders(app);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(cors, {
    // Her own site may post inquiries; the rest of the API answers only our web app.
    delegator: async ({ url }: FastifyRequest) => ({
      origin: url.startsWith('/api/public/') ? '*' : (parts.appOrigins ?? false),
      maxAge: 3600,
    }),
  });
  await describeApi(app);

  mountApi(app, context, (api) => {
    aboutRoutes(api, context);
    signInRoutes(api, context);
    accountRoutes(api, context);
    syncRoutes(api, context);
    mediaRoutes(api, context, housekeeping.extractNow);
    speechRoutes(api, context);
    analysisRoutes(api, context);
    purchaseRoutes(api, context, stores);
    publicInquiryRoutes(api, context);
    demoRoutes(api, context);
  });
  publicPageRoutes(app, context);
  serveWebApp(app, parts.webDir);

  /** Lets running requests finish, within reason. */
  async function stop() {
    const idle = setInterval(() => app.server.closeIdleConnections(), 100);
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE);
    await app.close();
    clearInterval(idle);
    clearTimeout(deadline);
    await housekeeping.stop();
    await disconnect();
  }

  const url = await app
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(async (error: NodeJS.ErrnoException) => {
      await stop();
      throw error.code === 'EADDRINUSE'
        ? new SetupError(`Port ${settings.PORT} is in use. Set PORT to another.`)
        : error;
    });
  return { url, app, context, stop };
}
