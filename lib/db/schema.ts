import {
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
  type Generated,
} from 'kysely';
import type { RefusalReason } from '@/domain/actions';
import type { ApiErrorCode } from '@/domain/api/errors';
import type { Kind } from '@/domain/records';

export type FailureCode = RefusalReason | ApiErrorCode;
export type Retries = { attempts: number; retryAt: number; error: FailureCode | null };

export const searchKinds = ['client', 'inquiry', 'entry', 'attachment'] as const;
export type SearchKind = (typeof searchKinds)[number];

/** Each kind has its own index, or looking for a client would walk every note that has the word. */
export const searchTableOf = (kind: SearchKind) => `search_${kind}` as const;

export type Tables = Record<`search_${SearchKind}`, { rowid: number; words: string }> & {
  /** What the device shows: the server's rows with the Outbox replayed over them. */
  records: {
    seq: number;
    id: string;
    kind: Kind;
    revision: number;
    at: number | null;
    until: number | null;
    data: string | null;
  };
  labels: { label: string; at: number; seq: number };
  counters: { name: string; value: number };
  /** The server's copy of each row that the Outbox has changed. */
  shadows: { id: string; kind: Kind; existed: number; data: string | null };
  outbox: Retries & {
    seq: Generated<number>;
    id: string;
    at: number;
    action: string;
    /** A `sent` item is no longer listed, but is replayed until a pull brings its effect. */
    state: 'pending' | 'sending' | 'sent' | 'failed';
    everSent: number;
    rowIds: string;
  };
  /** Attachments whose bytes are on this device. */
  files: Retries & { id: string; failed: number };
  locals: { key: string; value: string };
};

/** Builds queries and runs none: the Database does, so that it can batch them. */
export const query = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  },
});

/** For `in`: one parameter and one prepared statement, however long the list. */
export const listOf = <T extends string | number>(values: readonly T[]) =>
  sql<T>`(select value from json_each(${JSON.stringify(values)}))`;
