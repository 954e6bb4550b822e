import * as z from 'zod';
import { ApiError } from '@/domain/api/errors';
import { transcriptReply } from '@/domain/api/services';
import { limits } from '@/domain/limits';
import { language } from '@/domain/records/fields';
import { HOUR } from '@/domain/time/days';
import { limitRate } from '../accounts/rate-limits';
import { requireAccess } from '../accounts/sessions';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { audioExtensions, transcribe } from './speech-server';

export function speechRoutes(api: Api, context: Context) {
  api.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      Object.keys(audioExtensions),
      { parseAs: 'buffer' },
      (_request, audio, parsed) => parsed(null, audio),
    );

    (scope as Api).post(
      '/speech',
      {
        bodyLimit: limits.recordingBytes,
        schema: {
          summary: 'Turn a recording, sent as the raw body, into text',
          querystring: z.object({ language: language.default('ru') }),
          response: { 200: transcriptReply },
        },
      },
      async ({ session, body, query, headers }) => {
        requireAccess(context, session);
        if (!Buffer.isBuffer(body) || !body.length) throw new ApiError('file_empty');
        await limitRate(context, { name: 'speech', most: 120, per: HOUR }, session.account.id);
        const audio = new Blob([new Uint8Array(body)], {
          type: headers['content-type']?.split(';')[0]?.trim(),
        });
        return { text: await transcribe(context.settings, audio, query.language) };
      },
    );
  });
}
