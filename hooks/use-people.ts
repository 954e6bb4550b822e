import { newClient } from '@/domain/actions/clients';
import { byId, present } from '@/domain/collections';
import { blankClient, type Client } from '@/domain/records';
import type { Reader } from '@/lib/db/database';
import { peopleOf, type People } from '@/lib/queries/people';
import { useLive } from './use-live';

const readChosen = async (reader: Reader, clientIds: string[]) => ({
  clientIds,
  people: await peopleOf(reader, [{ clientIds }]),
});

/** The clients chosen in a form. One who is still being read must not flash as erased. */
export function usePeople(clientIds: string[], newcomer?: Client): People {
  const read = useLive(readChosen, clientIds).data;
  const awaited = clientIds
    .filter((id) => !read?.clientIds.includes(id))
    .map((id) => newClient(id, { ...blankClient, name: '…' }, 0));
  return byId(present([...awaited, ...(read?.people.values() ?? []), newcomer]));
}
