import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import * as z from 'zod';
import { errorReply } from '@/domain/api/errors';
import { aboutReply } from '@/domain/api/services';
import { PROTOCOL_VERSION } from '@/domain/api/sync';
import type { Context } from '../context';
import { catalogueFor } from '../purchases/catalogue';
import { open, type Api } from './api';

export const describeApi = (app: Api) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kreslo', version: String(PROTOCOL_VERSION) },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          hide: !input.url.startsWith('/api/'),
          security: input.route.config?.open ? [] : [{ token: [] }],
          response: { ...(input.schema?.response as object), default: errorReply },
        },
      }),
  });

export function aboutRoutes(api: Api, { db, settings }: Context) {
  api.get(
    '/health',
    {
      ...open,
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { ok: true };
    },
  );

  api.get(
    '/about',
    {
      ...open,
      schema: {
        summary: 'The operator, the services and the catalogue',
        response: { 200: aboutReply },
      },
    },
    async () => ({
      operator: {
        name: settings.OPERATOR_NAME,
        contact: settings.OPERATOR_CONTACT,
        privacyUrl: settings.PRIVACY_URL ?? null,
        termsUrl: settings.TERMS_URL ?? null,
      },
      publicUrl: settings.PUBLIC_URL,
      speech: Boolean(settings.SPEECH_URL),
      analysis: Boolean(settings.ANALYSIS_URL),
      products: catalogueFor(settings),
      accessHelp: { ru: settings.ACCESS_HELP_RU ?? null, en: settings.ACCESS_HELP_EN ?? null },
    }),
  );

  api.get('/openapi.json', { ...open, schema: { summary: 'This description' } }, async () =>
    api.swagger(),
  );
}
