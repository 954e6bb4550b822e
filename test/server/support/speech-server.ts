import { buffer } from 'node:stream/consumers';
import { serveOnLoopback } from '@/dev/stand-ins/loopback';

export const SPEECH_KEY = 'speech-key';
export const SPEECH_MODEL = 'whisper-test';

/** Speaks as whisper.cpp and as speaches. What it "hears" is the file's own bytes, read as text. */
export async function startSpeechServer() {
  const calls = [];
  const protocols = {
    '/inference': ({ text }) => [
      200,
      text === 'noise' ? { error: 'failed to read audio data' } : { text },
    ],
    '/v1/audio/transcriptions': ({ text, model }, { authorization }) => {
      if (authorization !== `Bearer ${SPEECH_KEY}`) return [403, { detail: 'Forbidden' }];
      if (model !== SPEECH_MODEL) return [404, { detail: 'No such model' }];
      return text === 'noise' ? [415, { detail: 'Failed to decode audio' }] : [200, { text }];
    },
  };
  const server = await serveOnLoopback(async (request, response) => {
    const form = await new Response(await buffer(request), { headers: request.headers }).formData();
    const { file, ...fields } = Object.fromEntries(form);
    const call = { ...fields, fileName: file.name, text: await file.text() };
    calls.push(call);
    const [status, reply] = protocols[request.url](call, request.headers);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  });
  return { ...server, calls };
}
