import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@/domain/time/days';
import { createApi } from '@/lib/api';
import { newEmail, signIn } from '../support/server';
import { backends } from './support/backends';
import { outcomeOf } from './support/practice';

describe.each(backends)('sign-in over %s', (_name, start) => {
  let server, guest;
  beforeAll(async () => {
    server = await start();
    guest = createApi({ url: server.url });
  });
  afterAll(() => server.stop());

  async function askForCode(email = newEmail()) {
    await guest.requestCode({ email });
    const code = server.inbox.codeFor(email);
    return { email, code, wrong: code === '000000' ? '000001' : '000000' };
  }
  const verify = (email, code) => outcomeOf(guest.verify({ email, code }));

  test('a new account has 14 days, 10 credits and the time zone of its device', async () => {
    const before = server.clock.now();
    const { user, api } = await signIn(server, newEmail(), { timeZone: 'Asia/Omsk' });
    expect(user).toMatchObject({ creditsMonthly: 10, creditsPurchased: 0 });
    expect(user.accessUntil).toBeGreaterThanOrEqual(before + 14 * DAY);
    expect(user.accessUntil).toBeLessThanOrEqual(server.clock.now() + 14 * DAY);
    const { rows } = await api.pull({});
    expect(rows.find(({ kind }) => kind === 'settings').data.timeZone).toBe('Asia/Omsk');
  });

  test('an address ignores case and spaces, and a pasted code its space', async () => {
    const { email, user } = await signIn(server);
    const typed = ` ${email.toUpperCase()} `;
    await guest.requestCode({ email: typed });
    const code = server.inbox.codeFor(email).replace(/^.../, '$& ');
    expect((await guest.verify({ email: typed, code })).user.id).toBe(user.id);
  });

  test('the reply does not show whether an account exists', async () => {
    const { email } = await signIn(server);
    expect(await guest.requestCode({ email })).toEqual(
      await guest.requestCode({ email: newEmail() }),
    );
  });

  test('the letter is in the language asked for', async () => {
    await guest.requestCode({ email: newEmail(), language: 'en' });
    expect(server.inbox.mail.at(-1).subject).toBe('Your Kreslo sign-in code');
  });

  test('a code works once, even when it is sent twice at the same moment', async () => {
    const { email, code } = await askForCode();
    expect((await Promise.all([verify(email, code), verify(email, code)])).sort()).toEqual([
      'accepted',
      'code_expired',
    ]);
  });

  test.each([
    [4, 'accepted'],
    [5, 'too_many_tries'],
  ])('after %i wrong tries the right code is: %s', async (tries, outcome) => {
    const { email, code, wrong } = await askForCode();
    for (let count = 0; count < tries; count++)
      expect(await verify(email, wrong)).toBe('wrong_code');
    expect(await verify(email, code)).toBe(outcome);
  });

  test.each([
    [9, 'accepted'],
    [10, 'code_expired'],
  ])('after %i minutes a code is: %s', async (minutes, outcome) => {
    const { email, code } = await askForCode();
    server.clock.offset += minutes * MINUTE;
    expect(await verify(email, code)).toBe(outcome);
  });

  test('another code can be had only after a minute', async () => {
    const { email } = await askForCode();
    expect(await outcomeOf(guest.requestCode({ email }))).toBe('resend_too_soon');
    server.clock.offset += MINUTE;
    expect(await verify(email, (await askForCode(email)).code)).toBe('accepted');
  });

  test('an address gets five codes an hour, and asking for a sixth leaves the fifth working', async () => {
    const email = newEmail();
    for (let count = 0; count < 5; count++) {
      await askForCode(email);
      server.clock.offset += MINUTE;
    }
    expect(await outcomeOf(guest.requestCode({ email }))).toBe('rate_limited');
    expect(await verify(email, server.inbox.codeFor(email))).toBe('accepted');
  });

  test('signing out revokes that token alone', async () => {
    const first = await signIn(server);
    const second = await signIn(server, first.email);
    await first.api.signOut();
    expect(await outcomeOf(first.api.pull({}))).toBe('unauthorized');
    expect(await outcomeOf(second.api.pull({}))).toBe('accepted');
  });

  test('a token lasts while it is used, and lapses after 90 idle days', async () => {
    const { api } = await signIn(server);
    for (const [idle, outcome] of [
      [89 * DAY, 'accepted'],
      [89 * DAY, 'accepted'],
      [90 * DAY + HOUR, 'unauthorized'],
    ]) {
      server.clock.offset += idle;
      expect(await outcomeOf(api.pull({}))).toBe(outcome);
    }
  });

  test('naming the id of another account does not open it', async () => {
    const { user } = await signIn(server);
    expect((await signIn(server, newEmail(), { accountId: user.id })).user.id).not.toBe(user.id);
  });
});
