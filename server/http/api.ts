import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {
  hasZodFastifySchemaValidationErrors,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import * as z from 'zod';
import { Refusal } from '@/domain/actions';
import { ApiError } from '@/domain/api/errors';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@/domain/api/sync';
import { present } from '@/domain/collections';
import { id } from '@/domain/records/fields';
import type { Session } from '../accounts/account';
import { authenticate } from '../accounts/sessions';
import type { Core } from '../context';
import { isOutage } from '../db/database';
import type { Settings } from '../settings';
import { checkShape } from './shape';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session;
  }
  interface FastifyContextConfig {
    open?: boolean;
  }
}

/** Every API route needs a token unless its options include this. */
export const open = { config: { open: true } };
export const done = z.object({});
export const byId = z.object({ id });

export function asApiError(error: FastifyError) {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) return new ApiError('bad_request');
  if (isOutage(error)) return new ApiError('unavailable');
  if (error.statusCode === 413) return new ApiError('too_large');
  if (!error.statusCode || error.statusCode >= 500) return new ApiError('internal');
  const [issue] = hasZodFastifySchemaValidationErrors(error) ? error.validation : [];
  return new ApiError(
    'bad_request',
    issue && `Check ${issue.instancePath}: ${issue.message}`.slice(0, 200),
  );
}

/** A message can quote what a user typed, so a log gets only the kind of error and its frames. */
const withoutMessage = (error: FastifyError) => ({
  type: error.name,
  message: present([error.code, (error.cause as FastifyError | undefined)?.code]).join(' '),
  stack:
    error.stack
      ?.replace(error.message, '')
      .match(/^ {4}at .*$/gm)
      ?.join('\n') ?? '',
});

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message } = asApiError(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, code);
  return reply.code(status).type('application/json').send({ error: code, message });
}

export function createHttpServer(settings: Partial<Pick<Settings, 'LOG_LEVEL' | 'TRUST_PROXY'>>) {
  const app = Fastify({
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {
        err: withoutMessage,
        req: ({ method, routeOptions }) => ({ method, url: routeOptions?.url }),
      },
    },
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: 64 * 1024,
    requestTimeout: 10 * 60_000,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and describe the API; checking every row again would be waste.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendError);
  return app.withTypeProvider<ZodTypeProvider>();
}
export type Api = ReturnType<typeof createHttpServer>;

export function mountApi(app: Api, core: Core, addRoutes: (api: Api) => void) {
  const plugin = async (api: FastifyInstance) => {
    api.decorateRequest('session');
    api.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      if (!request.routeOptions.config.open) request.session = await authenticate(core, request);
      if (Number(request.headers[PROTOCOL_HEADER]) < PROTOCOL_VERSION)
        throw new ApiError('upgrade_required');
    });
    api.addHook('preValidation', async ({ body }) => checkShape(body));
    addRoutes(api as Api);
  };
  app.register(plugin, { prefix: '/api' });
}
