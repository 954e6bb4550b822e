import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  journalQuery,
  journalReply,
  offerRequest,
  pullQuery,
  pullReply,
  pushReply,
  pushRequest,
} from '@/domain/api/sync';
import { limits } from '@/domain/limits';
import { authenticate } from '../accounts/sessions';
import type { Core } from '../context';
import { done, type Api } from '../http/api';
import { takeOffer } from './offer';
import { isCurrent, pull } from './pull';
import { push } from './push';

export function syncRoutes(api: Api, core: Core) {
  const waiting = new Set<() => void>();
  let closing = false;
  api.addHook('preClose', async () => {
    closing = true;
    for (const wake of waiting) wake();
  });

  async function sessionAfterChange(
    request: FastifyRequest,
    reply: FastifyReply,
    since: string,
    seconds: number,
  ) {
    let wake = () => {};
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const timer = setTimeout(wake, seconds * 1000);
    const unwatch = core.watch(request.session.account.id, wake);
    waiting.add(wake);
    reply.raw.once('close', wake);
    try {
      // Read again now that we listen, or a change made just before would go unheard.
      const session = await authenticate(core, request);
      if (closing || !isCurrent(session.account, since)) return session;
      await woken;
      return await authenticate(core, request);
    } finally {
      clearTimeout(timer);
      unwatch();
      waiting.delete(wake);
      if (closing) reply.header('connection', 'close');
    }
  }

  api.get(
    '/sync',
    {
      schema: {
        summary: 'Pull changes since a cursor',
        querystring: pullQuery,
        response: { 200: pullReply },
      },
    },
    async (request, reply) => {
      const { since, wait, journal } = request.query;
      const waits = since && wait > 0 && isCurrent(request.session.account, since);
      const session = waits
        ? await sessionAfterChange(request, reply, since, wait)
        : request.session;
      return pull(core, session, since, journal === 'skip');
    },
  );

  api.get(
    '/sync/journal',
    {
      schema: {
        summary: 'Pull older journal rows',
        querystring: journalQuery,
        response: { 200: journalReply },
      },
    },
    ({ session, query }) => core.practices.journal(session.account, query.upTo),
  );

  api.post(
    '/sync/push',
    {
      bodyLimit: limits.pushBytes,
      schema: {
        summary: 'Apply Outbox items in order',
        body: pushRequest,
        response: { 200: pushReply },
      },
    },
    ({ session, body }) => push(core, session, body),
  );

  api.post(
    '/sync/offer',
    {
      bodyLimit: limits.pushBytes,
      schema: {
        summary: 'Give back rows that a restore lost',
        body: offerRequest,
        response: { 200: done },
      },
    },
    async ({ session, body }) => {
      await takeOffer(core, session.account, body);
      return {};
    },
  );
}
