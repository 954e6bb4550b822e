import { present } from '@/domain/collections';
import type { Client } from '@/domain/records';
import type { Reader } from '../db/database';
import { recordsByIds } from '../db/records';

/** The clients that a screen mentions. An id that is not here belongs to an erased client. */
export type People = ReadonlyMap<string, Client>;

type Mention = { clientIds: string[] } | { clientId: string | null };

export const peopleOf = (
  reader: Reader,
  mentions: readonly (Mention | null | undefined)[],
): Promise<People> =>
  recordsByIds(
    reader,
    'client',
    present(
      present(mentions).flatMap((mention) =>
        'clientIds' in mention ? mention.clientIds : [mention.clientId],
      ),
    ),
  );
