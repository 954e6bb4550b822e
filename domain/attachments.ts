import { filetypemime } from 'magic-bytes.js';
import { ApiError } from './api/errors';
import { limits } from './limits';

const IMAGE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/gif',
  'image/webp',
  'image/heif',
  'image/avif',
  'image/bmp',
];

/** How much of a file's beginning `fileTypeOf` needs. */
export const FILE_HEAD_BYTES = 64;

/** Judges a file by its content, whatever its name says. */
export function fileTypeOf(head: Uint8Array): { kind: 'image' | 'pdf'; mime: string } {
  if (!head.length) throw new ApiError('file_empty');
  const types = filetypemime(head.subarray(0, FILE_HEAD_BYTES));
  if (types.includes('application/pdf')) return { kind: 'pdf', mime: 'application/pdf' };
  const mime = types.find((type) => IMAGE_TYPES.includes(type));
  // A bitmap's signature is just "BM", as a text may begin too, but no text has a zero byte.
  if (!mime || (mime === 'image/bmp' && !head.includes(0))) throw new ApiError('file_type');
  return { kind: 'image', mime };
}

export function checkFileSize(bytes: number) {
  if (bytes > limits.attachmentBytes) throw new ApiError('file_too_large');
}
