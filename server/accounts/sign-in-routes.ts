import { randomBytes, randomUUID } from 'node:crypto';
import { codeRequest, verifyReply, verifyRequest } from '@/domain/api/account';
import { present } from '@/domain/collections';
import { openingRows, type Language } from '@/domain/records';
import { HOUR } from '@/domain/time/days';
import type { Core } from '../context';
import { done, open, type Api } from '../http/api';
import { newAccount, userOf } from './account';
import { redeemCode, sendCode } from './codes';
import { limitRate, networkOf } from './rate-limits';

type Profile = { email: string; language: Language; timeZone: string; accountId?: string };

export async function openAccount({ accounts, settings, now }: Core, profile: Profile) {
  const existing = await accounts.findByEmail(profile.email);
  if (existing) return existing;
  for (const id of present([profile.accountId, randomUUID()])) {
    const account = newAccount(id, profile.email, settings.TRIAL_DAYS, now());
    if (await accounts.create(account, openingRows({ ...profile, slug: account.slug }))) break;
  }
  return (await accounts.findByEmail(profile.email))!;
}

export function signInRoutes(api: Api, core: Core) {
  const most = core.settings.CODES_PER_IP_HOUR;

  api.post(
    '/auth/code',
    {
      ...open,
      schema: { summary: 'E-mail a sign-in code', body: codeRequest, response: { 200: done } },
    },
    async (request) => {
      await limitRate(core, { name: 'codes', most, per: HOUR }, networkOf(request));
      await sendCode(core, 'sign_in', request.body.email, request.body.language);
      return {};
    },
  );

  api.post(
    '/auth/verify',
    {
      ...open,
      schema: {
        summary: 'Trade a code for a token, creating the account if it is new',
        body: verifyRequest,
        response: { 200: verifyReply },
      },
    },
    async (request) => {
      const { email, code, deviceId = randomUUID(), platform } = request.body;
      await limitRate(core, { name: 'tries', most: most * 5, per: HOUR }, networkOf(request));
      await redeemCode(core, 'sign_in', email, code);
      const account = await openAccount(core, request.body);
      const token = randomBytes(32).toString('base64url');
      const now = core.now();
      await core.accounts.signIn(
        { accountId: account.id, id: deviceId, platform, tokenDigest: core.digest(token) },
        now,
      );
      return { token, user: userOf(account, now), serverTime: now };
    },
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke this token', response: { 200: done } } },
    async ({ session }) => {
      await core.accounts.updateDevice(session, { state: 'signed_out' });
      return {};
    },
  );
}
