import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { createApi } from '@/lib/api';
import { readLocals } from '@/lib/db/locals';
import { readRecords } from '@/lib/db/records';
import { boot, closePractice } from '@/lib/session/lifecycle';
import { signIn } from '@/lib/session/sign-in';
import { transcribeOnServer, useSession } from '@/lib/session/state';
import { server } from './phone';

export const services = { apiUrl: server.url, transcribe: transcribeOnServer };
export const session = useSession.getState;
export const device = () => session().practice.device;
export const stored = (kind) => device().db.read((reader) => readRecords(reader, kind));

const backstage = async (request, email) =>
  (await hardware.fetch(`${server.backstageUrl}/${request}/${email}`)).text();
export const codeFor = (email) => backstage('code', email);

const PATIENCE = 3000;

/** Counts tries and not seconds, so that a slow machine is given longer. */
export async function eventually(check) {
  for (let tries = 0; ; tries++) {
    try {
      return await check();
    } catch (error) {
      if (tries === PATIENCE) throw error;
      await pause(20);
    }
  }
}

/** A lived-in account has an editable copy of the demo practice. */
export async function newAccount({ livedIn = false } = {}) {
  const email = `${randomUUID()}@example.org`;
  return { email, slug: livedIn && (await backstage('seed', email)) };
}

export const allPulled = () =>
  eventually(async () =>
    expect(
      await device().db.read((reader) => readLocals(reader, 'cursor', 'backfill', 'about')),
    ).toMatchObject({
      cursor: expect.any(String),
      backfill: null,
      about: expect.anything(),
    }),
  );

export async function trySigningIn(email) {
  await createApi({ url: server.url }).requestCode({ email });
  await signIn(services, email, await codeFor(email));
}

export async function signedIn(kind?) {
  const account = await newAccount(kind);
  await boot(services);
  await trySigningIn(account.email);
  await allPulled();
  return account;
}

export async function onServer(kind) {
  const { rows } = await device().api.pull({});
  return rows.filter((row) => row.kind === kind).map(({ data }) => data);
}

export async function quit() {
  await closePractice();
  useSession.setState(useSession.getInitialState());
}

export const relaunch = () => quit().then(() => boot(services));

afterEach(quit);
