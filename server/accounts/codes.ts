import { randomInt } from 'node:crypto';
import { RESEND_SECONDS } from '@/domain/api/account';
import { ApiError } from '@/domain/api/errors';
import type { Language } from '@/domain/records';
import { DAY, HOUR, MINUTE } from '@/domain/time/days';
import type { Core } from '../context';
import { codeLetter, type CodePurpose } from '../mail/letters';
import { forgetRate, isWithinRate, limitRate, type Rate } from './rate-limits';

const LIFETIME = 10 * MINUTE;
const MOST_TRIES = 5;
const resends: Rate = { name: 'resends', most: 1, per: RESEND_SECONDS * 1000 };
const unusedCodes: Rate[] = [
  { name: 'codes an hour', most: 5, per: HOUR },
  { name: 'codes a day', most: 20, per: DAY },
];

export async function sendCode(
  core: Core,
  purpose: CodePurpose,
  email: string,
  language: Language,
) {
  const now = core.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const key = core.digest(`${purpose} ${email}`);
  const digest = core.digest(`${key} ${code}`);
  if (!(await isWithinRate(core, resends, key))) throw new ApiError('resend_too_soon');
  try {
    // Before the new code is saved, so that a refused request leaves the last one working.
    for (const rate of unusedCodes) await limitRate(core, rate, email);
    if (!(await core.accounts.saveCode({ key, digest, tries: 0, sentAt: now }, now)))
      throw new ApiError('resend_too_soon');
    await core
      .sendMail({ to: email, ...codeLetter(purpose, code, language) })
      .catch(async (cause: unknown) => {
        await core.accounts.deleteCode(key, digest);
        throw Object.assign(new ApiError('mail_failed'), { cause });
      });
  } catch (error) {
    await forgetRate(core, resends, key);
    throw error;
  }
}

export async function redeemCode(core: Core, purpose: CodePurpose, email: string, code: string) {
  const key = core.digest(`${purpose} ${email}`);
  const stored = await core.accounts.tryCode(key);
  if (!stored || core.now() >= stored.sentAt + LIFETIME) throw new ApiError('code_expired');
  if (stored.tries > MOST_TRIES) throw new ApiError('too_many_tries');
  if (stored.digest !== core.digest(`${key} ${code}`)) throw new ApiError('wrong_code');
  if (!(await core.accounts.deleteCode(key, stored.digest))) throw new ApiError('code_expired');
  await forgetRate(core, resends, key);
  for (const rate of unusedCodes) await forgetRate(core, rate, email);
}
