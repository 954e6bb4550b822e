import { afterEach, expect, test, vi } from 'vitest';
import { EntryText } from '@/lib/journal/entry-text';
import { bodies, one, openPracticeWithEntry, syncAll } from './practice';

afterEach(() => vi.useRealTimers());

/** An editor on the phone. `remote` is written on the laptop and arrives once it is open. */
async function openEditor({ remote } = {}) {
  const { phone, laptop, id, owner, type } = await openPracticeWithEntry();
  const editor = new EntryText(phone, id, owner, await one(phone, 'entry', id));
  if (remote) await type(laptop, remote);
  await syncAll(laptop, phone);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  return { phone, editor };
}

test('text is saved one second after typing stops', async () => {
  const { phone, editor } = await openEditor();
  editor.type('начало и');
  await vi.advanceTimersByTimeAsync(999);
  expect(await bodies(phone)).toEqual(['начало']);
  await vi.advanceTimersByTimeAsync(1);
  expect(await bodies(phone)).toEqual(['начало и']);
});

test('text is saved every five seconds while typing goes on', async () => {
  const { phone, editor } = await openEditor();
  const stored = new Set();
  for (let keystroke = 1; keystroke <= 20; keystroke++) {
    editor.type(String(keystroke));
    await vi.advanceTimersByTimeAsync(500);
    stored.add((await bodies(phone)).join());
  }
  expect([...stored]).toEqual(['начало', '10', '20']);
});

test('an editor with no unsaved change takes remote text and goes on from it', async () => {
  const { phone, editor } = await openEditor({ remote: 'с ноутбука' });
  await editor.refresh();
  editor.type(`${editor.text} и с телефона`);
  await editor.flush();
  expect(await bodies(phone)).toEqual(['с ноутбука и с телефона']);
});

test('remote text never replaces unsaved text', async () => {
  const { phone, editor } = await openEditor({ remote: 'с ноутбука' });
  editor.type('с телефона');
  await editor.refresh();
  expect(editor.text).toBe('с телефона');
  await editor.flush();
  expect(await bodies(phone)).toEqual(['с ноутбука', 'с телефона']);
});

test('nor a keystroke made while the remote text is being read', async () => {
  const { phone, editor } = await openEditor({ remote: 'с ноутбука' });
  const refreshing = editor.refresh();
  editor.type('с телефона');
  await refreshing;
  await editor.flush();
  expect(await bodies(phone)).toEqual(['с ноутбука', 'с телефона']);
});

test('a failed save is shown until one succeeds, and the text stays', async () => {
  const { phone, editor } = await openEditor();
  const setReadOnly = (value) =>
    phone.db.read((reader) => reader.all({ sql: `pragma query_only = ${value}` }));
  await setReadOnly('on');
  editor.type('важное');
  expect(await editor.flush()).toBe(false);
  editor.type('важное слово');
  expect(editor.state.getState()).toMatchObject({ text: 'важное слово', status: 'failed' });

  await setReadOnly('off');
  expect(await editor.flush()).toBe(true);
  expect(editor.state.getState().status).toBe('saved');
  expect(await bodies(phone)).toEqual(['важное слово']);
});
