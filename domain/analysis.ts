import type { Workspace } from './actions';
import { present, unique } from './collections';
import { limits } from './limits';
import type { DraftLine, Entry } from './records';

/** Everyone an entry is about: its own client, then the people of its meeting. */
export async function clientsOfEntry(rows: Workspace, { clientId, meetingId }: Entry) {
  const meeting = meetingId ? await rows.find('meeting', meetingId) : null;
  const ids = unique(present([clientId, ...(meeting?.clientIds ?? [])]));
  await rows.preload(ids);
  return present(await Promise.all(ids.map((id) => rows.find('client', id))));
}

/** Keeps the lines whose quote really stands in the text that was sent. */
export const quotedLines = (lines: readonly DraftLine[], sentText: string) =>
  lines
    .filter(({ quote }) => quote.trim() !== '' && sentText.includes(quote))
    .slice(0, limits.draftLines);
