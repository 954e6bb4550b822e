import type { AccountStore } from './accounts/account';
import type { Storage } from './db/database';
import type { Letter } from './mail/letters';
import type { ReceiptVerifier } from './purchases/stores/verifier';
import type { Settings } from './settings';
import type { PracticeStore } from './sync/practice-store';

/** All that the sign-in and sync routes need, whatever the storage behind it. */
export type Core = {
  accounts: AccountStore;
  practices: PracticeStore;
  settings: Pick<Settings, 'TRIAL_DAYS' | 'CODES_PER_IP_HOUR'>;
  /** Calls back whenever an account changes, until the returned function is called. */
  watch(accountId: string, wake: () => void): () => void;
  sendMail(letter: Letter & { to: string }): Promise<void>;
  digest(text: string): string;
  now(): number;
};

/** What an entry point hands in beside the settings. */
export type Parts = {
  /** Written into a new database; a server refuses any other environment's. */
  environment: string;
  /** Node's arguments for the process that reads a PDF. */
  pdfTextArguments: string[];
  demoFilesDir: string;
  webDir?: string;
  /** Origins of a web app that is served from elsewhere. */
  appOrigins?: string[];
  extraStores?: Record<string, ReceiptVerifier>;
  now?: () => number;
};

export type Context = Core & Storage & { settings: Settings; parts: Parts };
