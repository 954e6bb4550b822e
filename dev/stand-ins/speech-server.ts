import type { IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { serveOnLoopback } from './loopback';

type Call = { fileName: string; text: string; model?: string };

export const SPEECH_KEY = 'speech-key';
export const SPEECH_MODEL = 'whisper-test';

/** Speaks as whisper.cpp and as speaches. Unless given a text, it "hears" the file's own bytes. */
export async function startSpeechServer(fixedText?: string) {
  const calls: Call[] = [];
  const protocols: Record<string, (call: Call, headers: IncomingHttpHeaders) => [number, object]> =
    {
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
    const answer = protocols[request.url!];
    if (!answer || request.method !== 'POST') return response.writeHead(404).end();
    const body = new Response(await buffer(request), {
      headers: { 'content-type': request.headers['content-type']! },
    });
    const { file, ...fields } = Object.fromEntries(
      (await body.formData()) as unknown as Iterable<[string, File]>,
    );
    const call = { ...fields, fileName: file!.name, text: fixedText ?? (await file!.text()) };
    calls.push(call);
    const [status, reply] = answer(call, request.headers);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  });
  return { ...server, calls };
}
