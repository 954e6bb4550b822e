import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DAY } from '@/domain/time/days';
import { signIn, startTestServer } from '../support/server';
import { outcomeOf } from './support/practice';
import { SPEECH_KEY, SPEECH_MODEL, startSpeechServer } from '@/dev/stand-ins/speech-server';
import { mediaBytes } from './support/stored';

const say = (api, words, mimeType = 'audio/mp4') =>
  api.transcribe({ bytes: Buffer.from(words), mimeType, language: 'ru' });

describe.each([
  ['whisper.cpp', '/inference', {}, 'speech_failed'],
  ['speaches', '/v1/audio/transcriptions', { SPEECH_KEY, SPEECH_MODEL }, 'audio_unreadable'],
])('dictation through %s', (_name, path, settings, noiseOutcome) => {
  let speech, server, api;
  beforeAll(async () => {
    speech = await startSpeechServer();
    server = await startTestServer({ SPEECH_URL: speech.url + path, ...settings });
    ({ api } = await signIn(server));
  });
  afterAll(() => server.stop().finally(speech.stop));

  test.each([
    ['audio/mp4', 'note.m4a'],
    ['audio/webm;codecs=opus', 'note.webm'],
  ])('%s becomes text and is not stored', async (type, fileName) => {
    expect(await say(api, ' Говорили\n о сне.', type)).toEqual({ text: 'Говорили о сне.' });
    expect(speech.calls.at(-1)).toMatchObject({
      fileName,
      language: 'ru',
      response_format: 'json',
    });
    expect(await mediaBytes(server.storage)).toHaveLength(0);
  });

  test.each([
    ['Она молчала. Продолжение следует...', 'Она молчала.'],
    ['Субтитры сделал Некто', ''],
    ['Сказала, что продолжение следует', 'Сказала, что продолжение следует'],
  ])('credits invented in silence are dropped: «%s» gives «%s»', async (heard, text) => {
    expect(await say(api, heard)).toEqual({ text });
  });

  test('an unreadable, empty or unknown recording is refused, never taken for silence', async () => {
    expect(await outcomeOf(say(api, 'noise'))).toBe(noiseOutcome);
    expect(await outcomeOf(say(api, ''))).toBe('file_empty');
    expect(await outcomeOf(say(api, 'words', 'text/html'))).toBe('bad_request');
  });

  test('a speech server that is away is a 502, and ended access a 402', async () => {
    speech.stop();
    await expect(say(api, 'words')).rejects.toMatchObject({ status: 502 });
    server.clock.offset += 15 * DAY;
    await expect(say(api, 'words')).rejects.toMatchObject({ status: 402 });
  });
});

test('with no speech server the app is told so', async () => {
  const server = await startTestServer({ SPEECH_URL: '' });
  onTestFinished(server.stop);
  const { api } = await signIn(server);
  expect((await api.about()).speech).toBe(false);
  expect(await outcomeOf(say(api, 'words'))).toBe('speech_off');
});
