import { ApiError } from '@/domain/api/errors';
import { transcriptReply } from '@/domain/api/services';
import type { Language } from '@/domain/records';
import { MINUTE } from '@/domain/time/days';
import type { Settings } from '../settings';

export const audioExtensions: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
};

// Whisper models fill silence with the closing credits of the subtitles that they learned from.
const INVENTED_CREDITS =
  /(^|(?<=[.!?…\n]))\s?(Продолжение следует|Спасибо за просмотр|Thanks? (you )?for watching|Субтитры (с?делал|создавал|подогнал)[^\n]{0,40}|Редактор субтитров[^\n]{0,60}|\[(BLANK_AUDIO|музыка|music)\])[.!…]{0,3}$/i;

/** The audio passes through memory and is stored nowhere. */
export async function transcribe(
  { SPEECH_URL, SPEECH_MODEL, SPEECH_KEY }: Settings,
  audio: Blob,
  language: Language,
) {
  if (!SPEECH_URL) throw new ApiError('speech_off');
  const form = new FormData();
  form.set('file', audio, `note.${audioExtensions[audio.type]}`);
  form.set('language', language);
  form.set('response_format', 'json');
  form.set('temperature', '0');
  if (SPEECH_MODEL) form.set('model', SPEECH_MODEL);

  const response = await fetch(SPEECH_URL, {
    method: 'POST',
    body: form,
    headers: SPEECH_KEY ? { authorization: `Bearer ${SPEECH_KEY}` } : {},
    redirect: 'error',
    signal: AbortSignal.timeout(5 * MINUTE),
  }).catch(() => null);
  const reply = transcriptReply.safeParse(await response?.json().catch(() => null));
  if (response?.status === 415) throw new ApiError('audio_unreadable');
  if (!response?.ok || !reply.success) throw new ApiError('speech_failed');
  return reply.data.text.trim().replace(INVENTED_CREDITS, '').replace(/\s+/g, ' ').trim();
}
