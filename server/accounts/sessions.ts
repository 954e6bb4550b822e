import type { FastifyRequest } from 'fastify';
import { ApiError } from '@/domain/api/errors';
import { DAY, MINUTE } from '@/domain/time/days';
import type { Core } from '../context';
import type { Session } from './account';

const TOKEN_IDLE_LIFETIME = 90 * DAY;
const SEEN_PRECISION = 10 * MINUTE;

export const hasLapsed = ({ lastSeenAt }: Pick<Session, 'lastSeenAt'>, now: number) =>
  now - lastSeenAt > TOKEN_IDLE_LIFETIME;

export async function authenticate(core: Core, request: FastifyRequest): Promise<Session> {
  const token = /^Bearer (\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = token && (await core.accounts.findSession(core.digest(token)));
  if (session === 'wiped') throw new ApiError('device_lost');
  const now = core.now();
  if (!session || hasLapsed(session, now)) throw new ApiError('unauthorized');
  if (now - session.lastSeenAt > SEEN_PRECISION)
    await core.accounts.updateDevice(session, { lastSeenAt: now });
  return session;
}

export function requireAccess({ now }: Core, { account }: Session) {
  if (now() >= account.accessUntil) throw new ApiError('access_ended');
}
