import { join } from 'node:path';
import type { Kind } from '@/domain/records';
import { appendLine, readLines } from '../media/line-file';

/** What a restore must not bring back: ids alone, kept outside the database. */
export type Erasure =
  | { what: 'rows'; accountId: string; rows: { kind: Kind; id: string }[] }
  | { what: 'account'; accountId: string; tokenDigests: string[] }
  | { what: 'device'; tokenDigests: string[] }
  | { what: 'staff'; name: string }
  | { what: 'refund'; store: string; transactionId: string; refunded: boolean };

const listIn = (mediaDir: string) => join(mediaDir, 'erasures.jsonl');

export const recordErasure = (mediaDir: string, erasure: Erasure) =>
  appendLine(listIn(mediaDir), erasure);
export const readErasures = (mediaDir: string) => readLines<Erasure>(listIn(mediaDir));
