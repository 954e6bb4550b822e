import formbody from '@fastify/formbody';
import type { FastifyError } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { asApiError, done, open, type Api } from '../http/api';
import { formPage, notFoundPage, problemPage, sentPage } from './html';
import { findOpenPage, inquiryForm, takeInquiry } from './intake';
import type { Problem } from './words';

const params = z.object({ slug: z.string() });
const HTML = 'text/html; charset=utf-8';

export function publicInquiryRoutes(api: Api, context: Context) {
  api.register(async (scope) => {
    await scope.register(formbody);
    (scope as Api).post(
      '/public/:slug/inquiries',
      {
        ...open,
        schema: {
          summary: 'Send an inquiry, as JSON or a form',
          params,
          body: inquiryForm,
          response: { 200: done },
        },
      },
      async (request) => {
        await takeInquiry(
          context,
          request,
          await findOpenPage(context, request.params.slug),
          request.body,
        );
        return {};
      },
    );
  });
}

export function publicPageRoutes(app: Api, context: Context) {
  app.register(async (scope) => {
    const pages = scope as Api;
    await pages.register(formbody);
    pages.addHook(
      'onRequest',
      async (_request, reply) => void reply.type(HTML).header('cache-control', 'no-store'),
    );
    pages.setErrorHandler((error: FastifyError, request, reply) => {
      const { status, code } = asApiError(error);
      if (status >= 500) request.log.error({ err: error }, code);
      const page =
        code === 'not_found'
          ? notFoundPage
          : problemPage(code === 'too_large' ? 'tooLarge' : 'failed');
      return reply.code(status).type(HTML).send(page);
    });

    pages.get('/p/:slug', { schema: { params } }, async (request) => {
      const { page } = await findOpenPage(context, request.params.slug);
      return formPage(page, context.settings);
    });

    pages.get('/p/:slug/sent', { schema: { params } }, async (request) =>
      sentPage((await findOpenPage(context, request.params.slug)).page),
    );

    pages.post(
      '/p/:slug',
      { schema: { params, body: z.record(z.string(), z.unknown()) } },
      async (request, reply) => {
        const target = await findOpenPage(context, request.params.slug);
        const again = (status: number, problems: Problem[]) =>
          reply.code(status).send(formPage(target.page, context.settings, request.body, problems));

        const form = inquiryForm.safeParse(request.body);
        if (!form.success)
          return again(
            400,
            form.error.issues.map(({ path }) => path[0] as Problem),
          );
        try {
          await takeInquiry(context, request, target, form.data);
        } catch (error) {
          const { status, code } = asApiError(error as FastifyError);
          if (status >= 500) request.log.error({ err: error }, code);
          return again(status, [code === 'rate_limited' ? 'rate' : 'failed']);
        }
        return reply.redirect(`/p/${target.page.slug}/sent`, 303);
      },
    );
  });
}
