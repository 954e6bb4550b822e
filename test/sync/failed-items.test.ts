import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PAGE_ID } from '@/domain/ids';
import { MINUTE } from '@/domain/time/days';
import { query } from '@/lib/db/schema';
import { dependantsOf, discardItem, dispatch } from '@/lib/sync/outbox';
import {
  addClient,
  all,
  bodies,
  book,
  calendar,
  editClient,
  one,
  openPractice,
  outbox,
  sync,
  syncAll,
  write,
} from './practice';

const BREAKS_SERVER = 'Сбой';

const failingOnThatName = (transaction) => ({
  ...transaction,
  async save(rows, ...rest) {
    if (rows.some(({ data }) => data?.name === BREAKS_SERVER)) throw new Error('Cannot save');
    return transaction.save(rows, ...rest);
  },
});

async function openFragilePractice() {
  const practice = await openPractice({ alterTransaction: failingOnThatName });
  async function spendRetries() {
    for (let turn = 0; turn < 5; turn++) {
      practice.wait(MINUTE);
      await sync(practice.phone);
    }
    await sync(practice.laptop);
    return outbox(practice.phone);
  }
  return { ...practice, spendRetries };
}

const names = async (device) => (await all(device, 'client')).map(({ name }) => name).sort();

test('an item that breaks the server does not block the rest of its batch', async () => {
  const { phone, laptop, spendRetries } = await openFragilePractice();
  for (const name of ['Борис', BREAKS_SERVER, 'Вера']) await addClient(phone, name);
  expect(await spendRetries()).toMatchObject([{ state: 'failed', error: 'internal' }]);
  expect(await names(laptop)).toEqual(['Анна Смирнова', 'Борис', 'Вера']);
});

test('a refusal fails an item at once, and discarding it returns to what the server has', async () => {
  const { server, phone, laptop } = await openPractice();
  await server.openAccount(randomUUID(), 'taken');
  await dispatch(phone, { type: 'page.update', patch: { slug: 'taken' } });
  await addClient(phone, 'Борис');
  await syncAll(phone, laptop);

  const items = await outbox(phone);
  expect(items).toMatchObject([{ state: 'failed', attempts: 0, error: 'slug_taken' }]);
  expect(await names(laptop)).toContain('Борис');
  await discardItem(phone, items[0].id);
  expect(await one(phone, 'page', PAGE_ID)).toMatchObject({ slug: 'vera' });
});

test('a failed edit of a card holds back later edits of it, but not notes or meetings', async () => {
  const { phone, laptop, clientId, owner, spendRetries } = await openFragilePractice();
  await editClient(phone, clientId, { name: BREAKS_SERVER });
  await editClient(phone, clientId, { alias: 'А.' });
  await write(phone, randomUUID(), owner, 'заметка');
  await book(phone, [clientId]);

  expect(await spendRetries()).toMatchObject([{ state: 'failed' }, { state: 'pending' }]);
  expect(await one(laptop, 'client', clientId)).toMatchObject({ alias: null });
  expect(await bodies(laptop)).toEqual(['заметка']);
  expect(await calendar(laptop)).toHaveLength(1);
});

test('discard names the items that need the failed one, with their text, and takes only those', async () => {
  const { phone, owner, spendRetries } = await openFragilePractice();
  const clientId = await addClient(phone, BREAKS_SERVER);
  await write(phone, randomUUID(), { ...owner, clientId }, 'первая встреча');
  const [failed] = await spendRetries();
  await addClient(phone, 'Борис');

  const dependants = await dependantsOf(phone, failed.id);
  expect(dependants).toMatchObject([{ action: { body: 'первая встреча' } }]);
  expect(await bodies(phone)).toEqual(['первая встреча']);

  expect(await discardItem(phone, failed.id)).toEqual(dependants);
  expect(await bodies(phone)).toEqual([]);
  expect(await names(phone)).toEqual(['Анна Смирнова', 'Борис']);
  expect(await outbox(phone)).toHaveLength(1);
});

test('only a failed item can be discarded', async () => {
  const { phone } = await openPractice();
  await addClient(phone, 'Борис');
  const items = await outbox(phone);
  await discardItem(phone, items[0].id);
  expect(await outbox(phone)).toEqual(items);
});

test('an item that cannot be replayed stops no pull', async () => {
  const { phone, laptop } = await openPractice();
  await addClient(phone, 'Борис');
  await phone.db.write(async (tx) =>
    tx.run(query.updateTable('outbox').set({ action: '{"type":"client.retired"}' })),
  );
  await addClient(laptop, 'Вера');
  await syncAll(laptop, phone);
  expect(await names(phone)).toContain('Вера');
  expect(await outbox(phone)).toMatchObject([{ state: 'failed', error: 'invalid' }]);
});
