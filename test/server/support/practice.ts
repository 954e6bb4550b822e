import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseCursor } from '@/domain/api/sync';
import { textHash } from '@/domain/ids';
import { blankClient } from '@/domain/records';
import { signIn } from '../../support/server';

export const photo = readFileSync('server/demo/files/drawing.jpg');
export const russianPdf = readFileSync('server/demo/files/diary-ru.pdf');

export const ownerOf = (clientId = null) => ({ clientId, meeting: null, createdAt: Date.now() });

export const createClient = (name = 'Анна Иванова', fields = {}) => ({
  type: 'client.create',
  id: randomUUID(),
  fields: { ...blankClient, name, ...fields },
});

export const saveEntry = (body, { id = randomUUID(), clientId = null, base = '' } = {}) => ({
  type: 'entry.save',
  id,
  owner: ownerOf(clientId),
  body,
  version: 0,
  baseHash: textHash(base),
});

/** The name of the API's refusal, or "accepted". */
export const outcomeOf = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.code ?? Promise.reject(error),
  );

/** A signed-in device that speaks the protocol directly, with no store of its own. */
export async function openPractice(server, email, details) {
  const session = await signIn(server, email, details);
  const { api } = session;
  const { epoch } = parseCursor((await api.pull({})).cursor);
  let request = 0;

  const itemOf = (action, at = server.clock?.now() ?? Date.now()) => ({
    id: randomUUID(),
    at,
    action,
  });
  const push = (items, fields = {}) => api.push({ epoch, request: ++request, items, ...fields });
  const rows = async () => (await api.pull({})).rows;

  async function act(action) {
    const { refused } = await push([itemOf(action)]);
    if (refused) throw new Error(`${action.type} was refused: ${refused.reason}`);
    return action.id;
  }

  const announceFile = (sizeBytes, { kind = 'image', name = 'Рисунок.jpg', clientId } = {}) =>
    act({
      type: 'attachment.add',
      id: randomUUID(),
      fields: { entryId: randomUUID(), kind, name, sizeBytes },
      owner: ownerOf(clientId),
    });
  const upload = (id, bytes) => api.upload(id, bytes, () => {});

  return {
    ...session,
    epoch,
    itemOf,
    push,
    act,
    rows,
    announceFile,
    upload,
    cursor: async () => (await api.pull({})).cursor,
    account: async () => (await api.pull({})).user,
    record: async (id) => (await rows()).find((row) => row.id === id)?.data,
    records: async (kind) =>
      (await rows()).flatMap((row) => (row.kind === kind && row.data ? [row.data] : [])),
    async attach(bytes, fields) {
      const id = await announceFile(bytes.length, fields);
      await upload(id, bytes);
      return id;
    },
  };
}
