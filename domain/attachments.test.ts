import { expect, it } from 'vitest';
import { checkFileSize, fileTypeOf } from './attachments';
import { limits } from './limits';

const typeOf = (head) => fileTypeOf(new Uint8Array(Buffer.from(head, 'latin1')));
const failure = (code) => expect.objectContaining({ code });

it.each([
  ['application/pdf', 'pdf', '%PDF-1.7\n'],
  ['image/jpeg', 'image', '\xff\xd8\xff\xe0\0\x10JFIF\0\x01'],
  ['image/jpeg', 'image', '\xff\xd8\xff\xe2\x02\x28ICC_PROFILE'],
  ['image/png', 'image', '\x89PNG\r\n\x1a\n'],
  ['image/webp', 'image', 'RIFF\x24\0\0\0WEBPVP8 '],
  ['image/heif', 'image', '\0\0\0\x18ftypheic\0\0\0\0'],
  ['image/bmp', 'image', 'BM\x46\0\0\0\0\0\0\0'],
])('knows %s by its content', (mime, kind, head) => expect(typeOf(head)).toEqual({ kind, mime }));

it.each([
  '<svg xmlns="http://www.w3.org/2000/svg"/>',
  '<html>',
  'PK\x03\x04',
  'BMI and sleep',
  'notes on %PDF',
])('refuses a file that begins %j', (head) =>
  expect(() => typeOf(head)).toThrow(failure('file_type')),
);

it('refuses an empty file', () => expect(() => typeOf('')).toThrow(failure('file_empty')));

it('takes 20 MB and not a byte more', () => {
  expect(() => checkFileSize(limits.attachmentBytes)).not.toThrow();
  expect(() => checkFileSize(20 * 1024 * 1024 + 1)).toThrow(failure('file_too_large'));
});
