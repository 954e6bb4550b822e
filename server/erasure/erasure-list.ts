import { join } from 'node:path';
import type { Kind } from '@/domain/records';
import { appendLine, readLines } from '../media/line-file';

/** Ids alone, kept outside the database so that a restore can erase them again. */
export type Erasure =
  | { what: 'rows'; accountId: string; rows: { kind: Kind; id: string }[] }
  | { what: 'account'; accountId: string; tokenDigests: string[] }
  | { what: 'device'; tokenDigests: string[] };

const listIn = (mediaDir: string) => join(mediaDir, 'erasures.jsonl');

export const recordErasure = (mediaDir: string, erasure: Erasure) =>
  appendLine(listIn(mediaDir), erasure);
export const readErasures = (mediaDir: string) => readLines<Erasure>(listIn(mediaDir));
