import type { Generated, JSONColumnType, Kysely } from 'kysely';
import type { CreditPool } from '@/domain/access';
import type { Device } from '@/domain/api/account';
import type { Kind } from '@/domain/records';
import type { Epoch } from '../accounts/account';

/** Every moment is in epoch milliseconds. Every Buffer is sealed. */
export type Tables = {
  installation: { environment: string; digestKey: Buffer };
  accounts: {
    id: string;
    emailDigest: string;
    email: Buffer;
    wrappedKey: Buffer;
    slug: string;
    accessUntil: number;
    creditsMonthly: number;
    creditsMonthlyResetAt: number;
    creditsPurchased: number;
    revision: number;
    epochs: JSONColumnType<Epoch[]>;
    createdAt: number;
  };
  devices: Omit<Device, 'current'> & {
    accountId: string;
    tokenDigest: string;
    lastRequest: Generated<number>;
  };
  wipedTokens: { tokenDigest: string };
  codes: { key: string; digest: string; tries: number; sentAt: number };
  rateLimits: { key: string; hits: number; resetAt: number };
  records: {
    accountId: string;
    id: string;
    kind: Kind;
    revision: number;
    writtenAt: number;
    links: string[];
    content: Buffer | null;
  };
  receipts: { accountId: string; itemId: string; deviceId: string; revision: number };
  files: {
    accountId: string;
    id: string;
    extractAt: number | null;
    extractTries: Generated<number>;
  };
  analysisJobs: {
    accountId: string;
    id: string;
    state: 'running' | 'done' | 'failed';
    pool: CreditPool;
    period: number;
    entryIds: string[];
    lines: Buffer | null;
    deadline: number;
  };
  creditLedger: { accountId: string; at: number; pool: CreditPool; change: number; cause: string };
  purchases: {
    store: string;
    transactionId: string;
    accountId: string | null;
    accessAdded: Generated<number>;
    creditsAdded: Generated<number>;
    refunded: Generated<boolean>;
  };
  staff: { name: string; secretDigest: string; active: boolean };
  staffLog: {
    line: number;
    at: number;
    staff: string;
    action: string;
    accountId: string | null;
    details: string;
    reason: string;
    allowed: boolean;
    digest: string;
  };
};

export type Database = Kysely<Tables>;
