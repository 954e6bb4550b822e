import type { RowSource } from '@/domain/actions';
import type { JournalReply } from '@/domain/api/sync';
import type { Kind, SyncedRow } from '@/domain/records';
import type { Account } from '../accounts/account';

/** `writtenAt` is the row's revision, unless its content was offered back from an earlier one. */
export type StoredRow = SyncedRow & { writtenAt: number };
export type ItemReceipt = { itemId: string; deviceId: string; revision: number };
export type Head = Pick<Account, 'revision' | 'epochs' | 'accessUntil'>;
export type ChangesQuery = { since: number; deviceId: string; skipJournal: boolean };

/** A transaction that holds its account's lock. */
export type PracticeTransaction = RowSource & {
  head: Head;
  /** False if the device has already sent this request or a later one. */
  claimRequest(deviceId: string, request: number): Promise<boolean>;
  /** False if another account has it. */
  claimSlug(slug: string): Promise<boolean>;
  receipted(itemIds: string[]): Promise<string[]>;
  writtenAt(ids: string[]): Promise<Map<string, number>>;
  /** The attachments, among these, whose files the server holds. */
  withFiles(ids: string[]): Promise<string[]>;
  /** Notes an erasure where restoring the database can't undo it. */
  noteErasure(rows: { kind: Kind; id: string }[]): Promise<void>;
  save(rows: StoredRow[], receipts: ItemReceipt[], revision: number): Promise<void>;
};

/** What the sync routes need of storage. */
export type PracticeStore = {
  transact<T>(account: Account, work: (transaction: PracticeTransaction) => Promise<T>): Promise<T>;
  /** One page, read from one snapshot. `revision` is where the next page starts. */
  changes(
    account: Account,
    query: ChangesQuery,
  ): Promise<{ rows: SyncedRow[]; receipts: string[]; revision: number; more: boolean }>;
  journal(account: Account, upTo: number): Promise<JournalReply>;
};
