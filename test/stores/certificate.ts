import { generateKeyPairSync, sign, type KeyObject } from 'node:crypto';

export type CertificateFields = {
  subject: string;
  ca: boolean;
  extensionOids?: string[];
  /** Without these two the certificate signs itself. */
  issuer?: string;
  issuerKey?: KeyObject;
  notBefore?: number;
  notAfter?: number;
  /** DER that becomes the value of every extension in `extensionOids`. */
  extensionValue?: Buffer;
  curve?: string;
};

const YEAR_MS = 365 * 86_400_000;

function element(tag: number, ...parts: Buffer[]) {
  const content = Buffer.concat(parts);
  const size = content.length;
  const longLength = size < 0x100 ? [0x81, size] : [0x82, size >> 8, size & 0xff];
  return Buffer.concat([Buffer.of(tag, ...(size < 0x80 ? [size] : longLength)), content]);
}

function base128(arc: number) {
  const digits = [arc & 0x7f];
  for (let rest = arc >> 7; rest > 0; rest >>= 7) digits.unshift((rest & 0x7f) | 0x80);
  return digits;
}

export function encodeOid(dotted: string) {
  const [first = 0, second = 0, ...rest] = dotted.split('.').map(Number);
  return element(0x06, Buffer.from([first * 40 + second, ...rest].flatMap(base128)));
}

const sequence = (...parts: Buffer[]) => element(0x30, ...parts);
const integer = (value: number) => element(0x02, Buffer.of(value));
const bitString = (bytes: Buffer) => element(0x03, Buffer.of(0), bytes);
const extension = (oid: string, value: Buffer) => sequence(encodeOid(oid), element(0x04, value));
const commonName = (name: string) =>
  sequence(element(0x31, sequence(encodeOid('2.5.4.3'), element(0x0c, Buffer.from(name)))));
const generalizedTime = (ms: number) =>
  element(0x18, Buffer.from(new Date(ms).toISOString().replace(/[-:T]|\.\d+/g, '')));

const TRUE = element(0x01, Buffer.of(0xff));
const NULL = element(0x05);
const VERSION_3 = element(0xa0, integer(2));
const ECDSA_WITH_SHA256 = sequence(encodeOid('1.2.840.10045.4.3.2'));
const BASIC_CONSTRAINTS = '2.5.29.19';

export const generateKeys = (namedCurve = 'P-256') => generateKeyPairSync('ec', { namedCurve });

/** Makes a key pair and an X.509 certificate for it, which Node can read but cannot write. */
export function issueCertificate({
  subject,
  ca,
  extensionOids = [],
  issuer = subject,
  issuerKey,
  notBefore = Date.now() - 20 * YEAR_MS,
  notAfter = Date.now() + 20 * YEAR_MS,
  extensionValue = NULL,
  curve,
}: CertificateFields) {
  const { publicKey, privateKey } = generateKeys(curve);
  const extensions = sequence(
    extension(BASIC_CONSTRAINTS, ca ? sequence(TRUE) : sequence()),
    ...extensionOids.map((oid) => extension(oid, extensionValue)),
  );
  const signedPart = sequence(
    VERSION_3,
    integer(1),
    ECDSA_WITH_SHA256,
    commonName(issuer),
    sequence(generalizedTime(notBefore), generalizedTime(notAfter)),
    commonName(subject),
    publicKey.export({ type: 'spki', format: 'der' }),
    element(0xa3, extensions),
  );
  const signature = sign('sha256', signedPart, issuerKey ?? privateKey);
  return {
    subject,
    privateKey,
    der: sequence(signedPart, ECDSA_WITH_SHA256, bitString(signature)),
  };
}
