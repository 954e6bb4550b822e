import { randomBytes } from 'node:crypto';
import { CREDIT_PERIOD, creditsAt, type Credits } from '@/domain/access';
import { MONTHLY_CREDITS, type Device, type User } from '@/domain/api/account';
import type { Row } from '@/domain/records';
import { DAY } from '@/domain/time/days';

/** An epoch is named by the moment it began. `kept` is the last revision it inherited. */
export type Epoch = { epoch: number; kept: number };

/** Leaves room for a thousand writes a millisecond, so every lost revision lies below a new one. */
export const firstRevisionOf = (epoch: number) => epoch * 1000;

export type Account = Credits & {
  id: string;
  email: string;
  key: Buffer;
  slug: string;
  accessUntil: number;
  revision: number;
  epochs: Epoch[];
  createdAt: number;
};

export const epochOf = ({ epochs }: Pick<Account, 'epochs'>) => epochs.at(-1)!.epoch;

export const newAccount = (id: string, email: string, trialDays: number, now: number): Account => ({
  id,
  email,
  key: randomBytes(32),
  slug: randomBytes(5).toString('hex'),
  accessUntil: now + trialDays * DAY,
  creditsMonthly: MONTHLY_CREDITS,
  creditsMonthlyResetAt: now + CREDIT_PERIOD,
  creditsPurchased: 0,
  revision: firstRevisionOf(now),
  epochs: [{ epoch: now, kept: 0 }],
  createdAt: now,
});

export const userOf = (account: Account, now: number): User => ({
  id: account.id,
  email: account.email,
  accessUntil: account.accessUntil,
  ...creditsAt(account, now),
  publicPageSlug: account.slug,
});

export type Session = { account: Account; deviceId: string; lastSeenAt: number };
export type StoredCode = { key: string; digest: string; tries: number; sentAt: number };
export type SignIn = Pick<Device, 'id' | 'platform'> & { accountId: string; tokenDigest: string };

/** What the account routes need of storage. Each method is atomic. */
export type AccountStore = {
  /** Counts a hit and returns the count within the key's current window. */
  hit(key: string, windowMs: number, now: number): Promise<number>;
  forgetHits(key: string): Promise<void>;
  /** False if the key has a code that was sent after `unlessSentAfter`. */
  saveCode(code: StoredCode, unlessSentAfter: number): Promise<boolean>;
  /** Counts a try and returns the code with it. */
  tryCode(key: string): Promise<StoredCode | undefined>;
  /** False if someone else has just used it. */
  deleteCode(key: string, digest: string): Promise<boolean>;
  findByEmail(email: string): Promise<Account | undefined>;
  /** False if the id or the address is, or the id once was, in use. */
  create(account: Account, openingRows: Row[]): Promise<boolean>;
  signIn(device: SignIn, now: number): Promise<void>;
  findSession(tokenDigest: string): Promise<Session | 'wiped' | undefined>;
  updateDevice(
    session: Session,
    fields: Partial<Pick<Device, 'state' | 'lastSeenAt'>>,
  ): Promise<void>;
};
