import type { X509Certificate } from 'node:crypto';

type DerElement = { tag: number; content: Buffer };

const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH = 0x80;

function readElements(bytes: Buffer): DerElement[] {
  const elements: DerElement[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const lengthByte = bytes.readUInt8(offset + 1);
    const isLong = lengthByte >= LONG_LENGTH;
    const lengthSize = isLong ? lengthByte - LONG_LENGTH : 0;
    const start = offset + 2 + lengthSize;
    const end = start + (isLong ? bytes.readUIntBE(offset + 2, lengthSize) : lengthByte);
    if (end > bytes.length) throw new RangeError('A DER element runs past its parent');
    elements.push({ tag: bytes.readUInt8(offset), content: bytes.subarray(start, end) });
    offset = end;
  }
  return elements;
}

const childrenOf = (parent?: DerElement) => (parent ? readElements(parent.content) : []);

/**
 * Node cannot list a certificate's extensions, so this follows the layout in RFC 5280, 4.1.
 * `oid` is the identifier's DER content, without its tag and length.
 */
export function hasExtension(certificate: X509Certificate, oid: Buffer): boolean {
  const [envelope] = readElements(certificate.raw);
  const [signedPart] = childrenOf(envelope);
  const [extensions] = childrenOf(childrenOf(signedPart).find(({ tag }) => tag === EXTENSIONS_TAG));
  return childrenOf(extensions).some((extension) => childrenOf(extension)[0]?.content.equals(oid));
}
