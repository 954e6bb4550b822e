import * as z from 'zod';
import { quotedLines } from '@/domain/analysis';
import { present } from '@/domain/collections';
import { draftLine, draftSections, type AnalysisKind } from '@/domain/records';
import type { Settings } from '../settings';
import { messagesFor } from './prompts';

// With no length limits: some servers turn those into grammars too large to compile.
const replyFormat = z.toJSONSchema(
  z.object({
    lines: z.array(
      z.object({ section: z.enum(draftSections), text: z.string(), quote: z.string() }),
    ),
  }),
);

// A refusal or a cut-off answer arrives as a success with another finish reason.
const choice = z.object({
  finish_reason: z.literal('stop'),
  message: z.object({ content: z.string() }),
});
const completion = z.object({ choices: z.tuple([choice], z.unknown()) });
const answer = z.object({ lines: z.array(z.unknown()) });

const failure = (code: string) => Object.assign(new Error('The processor failed'), { code });

/** Throws unless at least one line carries a true quote. */
export async function askProcessor(settings: Settings, kind: AnalysisKind, text: string) {
  const response = await fetch(`${settings.ANALYSIS_URL?.replace(/\/$/, '')}/chat/completions`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(settings.ANALYSIS_KEY && { authorization: `Bearer ${settings.ANALYSIS_KEY}` }),
      ...settings.ANALYSIS_HEADERS,
    },
    body: JSON.stringify({
      model: settings.ANALYSIS_MODEL,
      messages: messagesFor(kind, text),
      temperature: 0.3,
      max_tokens: 3000,
      response_format: { type: 'json_schema', json_schema: { name: 'draft', schema: replyFormat } },
    }),
    redirect: 'error',
    signal: AbortSignal.timeout(settings.ANALYSIS_TIMEOUT_SECONDS * 1000),
  });
  if (!response.ok) throw failure(`status ${response.status}`);

  const { content } = completion.parse(await response.json()).choices[0].message;
  // A server that ignores the schema tends to wrap the JSON in a code fence.
  const json = content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1);
  const wellFormed = answer
    .parse(JSON.parse(json))
    .lines.map((line) => draftLine.safeParse(line).data);
  const lines = quotedLines(present(wellFormed), text);
  if (!lines.length) throw failure('no quoted line');
  return lines;
}
