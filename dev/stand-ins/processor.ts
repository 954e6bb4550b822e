import { json } from 'node:stream/consumers';
import escape from 'escape-html';
import { draftSections } from '@/domain/records';
import { serveOnLoopback } from './loopback';

const modes = ['answer', 'fail', 'refuse', 'hang', 'misquote'] as const;
type Payload = { messages: { role: string; content: string }[] };

const openings = {
  ru: ['Обращает на себя внимание', 'Возможная тема', 'Что я чувствую, когда читаю'],
  en: ['Worth noticing', 'A possible theme', 'What do I feel when I read'],
};

function linesFor(notes: string) {
  const sentences = (notes.match(/[^.!?\n]+/g) ?? [])
    .map((sentence) => sentence.trim())
    .filter((sentence) => /\p{L}{3}/u.test(sentence));
  const words = openings[/[а-я]/i.test(notes) ? 'ru' : 'en'];
  return Array.from({ length: Math.min(6, Math.max(3, sentences.length)) }, (_, index) => {
    const quote = (sentences[index % sentences.length] ?? notes).slice(0, 300);
    const gist = quote.split(' ').slice(0, 4).join(' ');
    return {
      section: draftSections[index % 3],
      text: `${words[index % 3]}: ${gist}${index % 3 === 2 ? '?' : '…'}`,
      quote,
    };
  });
}

/** Speaks the chat-completions protocol. Its page shows each payload and switches how it answers. */
export async function startProcessor() {
  const state = {
    mode: 'answer' as (typeof modes)[number],
    calls: [] as { headers: object; payload: Payload }[],
  };

  const server = await serveOnLoopback(async (request, response) => {
    if (request.method === 'GET') {
      state.mode = modes.find((mode) => request.url === `/?mode=${mode}`) ?? state.mode;
      return response.setHeader('content-type', 'text/html').end(
        `<!doctype html><meta charset="utf-8"><title>Kreslo dev processor</title><h1>Processor: ${state.mode}</h1>
        ${modes.map((mode) => `<a href="/?mode=${mode}">${mode}</a>`).join(' · ')}
        <pre style="white-space:pre-wrap">${escape(JSON.stringify(state.calls.map(({ payload }) => payload).reverse(), null, 2))}</pre>`,
      );
    }
    if (request.url !== '/v1/chat/completions') return response.writeHead(404).end();

    const payload = (await json(request)) as Payload;
    state.calls.push({ headers: request.headers, payload });
    if (state.mode === 'hang') return;
    if (state.mode === 'fail') return response.writeHead(500).end('{"error":"stand-in failure"}');
    const { notes } = JSON.parse(payload.messages.at(-1)!.content);
    const content = JSON.stringify({
      lines: linesFor(state.mode === 'misquote' ? 'Words that nobody wrote' : notes),
    });
    const choice = {
      index: 0,
      finish_reason: state.mode === 'refuse' ? 'content_filter' : 'stop',
      message: { role: 'assistant', content },
    };
    response
      .setHeader('content-type', 'application/json')
      .end(JSON.stringify({ choices: [choice] }));
  });
  return Object.assign(state, server);
}
