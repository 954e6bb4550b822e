import type { Readable } from 'node:stream';
import { ApiError } from '@/domain/api/errors';
import { uploadReply } from '@/domain/api/services';
import { checkFileSize, FILE_HEAD_BYTES, fileTypeOf } from '@/domain/attachments';
import type { Attachment } from '@/domain/records';
import type { Account } from '../accounts/account';
import type { Context } from '../context';
import { byId, type Api } from '../http/api';
import { readPractice } from '../sync/pg-rows';
import { changePractice } from '../sync/practice-writer';
import { readSealedFile, removeDeletedFiles, storageKeyOf, writeSealedFile } from './media-folder';

async function* checked(upload: Readable, { kind, sizeBytes }: Attachment) {
  let head = Buffer.alloc(0);
  let size = 0;
  const checkKind = () => {
    if (fileTypeOf(head).kind !== kind) throw new ApiError('file_type');
  };
  // The socket must outlive a refusal, or the reason could not be sent.
  for await (const chunk of upload.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    checkFileSize((size += chunk.length));
    if (head.length < FILE_HEAD_BYTES) {
      head = Buffer.concat([head, chunk.subarray(0, FILE_HEAD_BYTES)]);
      if (head.length >= FILE_HEAD_BYTES) checkKind();
    }
    yield chunk;
  }
  checkKind();
  if (size !== sizeBytes)
    throw new ApiError('bad_request', 'The file is not of the size that its record states.');
}

export function mediaRoutes(api: Api, context: Context, onPdfStored: () => void) {
  const { db, mediaDir } = context;

  async function ownAttachment(account: Account, id: string) {
    const row = await readPractice(db, account).row(id);
    if (row?.kind !== 'attachment' || !row.data) throw new ApiError('not_found');
    return row.data;
  }

  api.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _payload, parsed) => parsed(null));
    // Reads to the end what a refusal left, since a browser shows no reply until it has sent all.
    scope.addHook('onResponse', async ({ raw }) => void raw.resume());

    (scope as Api).post(
      '/attachments',
      {
        schema: {
          summary: 'Upload, as the raw body, the file of a pushed attachment',
          querystring: byId,
          response: { 200: uploadReply },
        },
      },
      async ({ session: { account }, query: { id }, headers, raw }) => {
        checkFileSize(Number(headers['content-length'] ?? 0));
        const attachment = await ownAttachment(account, id);
        await writeSealedFile(mediaDir, account, id, checked(raw, attachment));

        const extractAt = attachment.kind === 'pdf' ? context.now() : null;
        await db
          .insertInto('files')
          .values({ accountId: account.id, id, extractAt })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        const storageKey = storageKeyOf(account.id, id);
        const marked = await changePractice(context, account, (rows) =>
          rows.patch('attachment', id, { storageKey }),
        );
        if (!marked) await removeDeletedFiles(context, account.id);
        if (extractAt) onPdfStored();
        return { storageKey };
      },
    );
  });

  api.get(
    '/attachments/:id',
    { compress: false, schema: { summary: 'Download the file of an attachment', params: byId } },
    async ({ session: { account }, params }, reply) => {
      if (!(await ownAttachment(account, params.id)).storageKey) throw new ApiError('not_found');
      return reply
        .type('application/octet-stream')
        .send(await readSealedFile(mediaDir, account, params.id));
    },
  );
}
