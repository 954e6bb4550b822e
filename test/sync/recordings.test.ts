import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ApiError } from '@/domain/api/errors';
import { Unreachable } from '@/lib/api';
import { readLocals } from '@/lib/db/locals';
import { keepRecording, transcribeWaiting } from '@/lib/dictation/recordings';
import { EntryText } from '@/lib/journal/entry-text';
import { openEditors } from '@/lib/journal/open-editors';
import { dispatch } from '@/lib/sync/outbox';
import { bodies, one, openPracticeWithEntry } from './practice';

async function startDictating() {
  const practice = await openPracticeWithEntry();
  const { phone, id, owner } = practice;
  const transcribe = vi.fn(async ({ bytes }) => Buffer.from(bytes).toString());
  const details = { entryId: id, owner, mimeType: 'audio/webm', language: 'ru', seconds: 3 };
  return {
    ...practice,
    transcribe,
    say: (words, where) => keepRecording(phone, { ...details, ...where }, Buffer.from(words)),
    turn: () => transcribeWaiting(phone, { transcribe }, () => {}),
    waiting: async () =>
      (await phone.db.read((reader) => readLocals(reader, 'recordings'))).recordings,
    async openEditor() {
      const editor = new EntryText(phone, id, owner, await one(phone, 'entry', id));
      onTestFinished(openEditors.add(editor));
      return editor;
    },
  };
}

test('a recording waits for the network, is added once, and then its sound is gone', async () => {
  const { phone, transcribe, say, turn, waiting } = await startDictating();
  await say('сказано');
  transcribe.mockRejectedValueOnce(new Unreachable());
  await expect(turn()).rejects.toThrow(Unreachable);
  const [recording] = await waiting();

  await turn();
  await turn();
  expect(await bodies(phone)).toEqual(['начало\n\nсказано']);
  await expect(phone.files.read(recording.id)).rejects.toThrow('No such file');
});

test('words go to the cursor of an open editor', async () => {
  const { phone, say, turn, openEditor } = await startDictating();
  (await openEditor()).select({ start: 0, end: 0 });
  await say('самое');
  await turn();
  expect(await bodies(phone)).toEqual(['самое начало']);
});

test('a recording that the speech server fails on is kept and blocks no other', async () => {
  const { phone, transcribe, say, turn, waiting } = await startDictating();
  await say('первое');
  await say('второе');
  transcribe.mockRejectedValueOnce(new ApiError('speech_failed'));
  await turn();
  expect(await waiting()).toMatchObject([{ error: 'speech_failed' }]);
  expect(await bodies(phone)).toEqual(['начало\n\nвторое']);
});

test('a recording about an erased client is dropped unsent', async () => {
  const { phone, clientId, transcribe, say, turn, waiting } = await startDictating();
  await say('сказано');
  await dispatch(phone, { type: 'client.erase', id: clientId });
  await turn();
  expect(transcribe).not.toHaveBeenCalled();
  expect(await waiting()).toEqual([]);
});

test('a recording whose file is gone blocks no other', async () => {
  const { phone, say, turn, waiting } = await startDictating();
  await say('первое');
  await say('второе');
  await phone.files.remove((await waiting())[0].id);
  await turn();
  expect(await bodies(phone)).toEqual(['начало\n\nвторое']);
});

test('a recording about a client whose card was discarded blocks no other', async () => {
  const { phone, owner, say, turn } = await startDictating();
  await say('первое', { entryId: randomUUID(), owner: { ...owner, clientId: randomUUID() } });
  await say('второе');
  await turn();
  expect(await bodies(phone)).toContain('начало\n\nвторое');
});

test('the sound is not deleted while its words are stored nowhere', async () => {
  const { phone, say, turn, waiting, openEditor } = await startDictating();
  await openEditor();
  await say('сказано');
  vi.spyOn(phone.db, 'write').mockRejectedValueOnce(new Error('The disk is full'));
  await turn();
  const stored = (await bodies(phone)).filter((body) => body.includes('сказано'));
  expect([...stored, ...(await waiting())]).toHaveLength(1);
});
