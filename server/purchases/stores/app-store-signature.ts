import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import * as z from 'zod';
import { hasExtension } from './certificate-extensions';
import { invalidUnless, ReceiptRefused } from './verifier';

/** 1.2.840.113635.100.6.11.1 */
const RECEIPT_SIGNER_OID = Buffer.from('2a864886f76364060b01', 'hex');
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_OID = Buffer.from('2a864886f76364060201', 'hex');
const CLOCK_TOLERANCE_MS = 60_000;

const certificateSchema = z
  .base64()
  .transform((text) => new X509Certificate(Buffer.from(text, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);
const datedSchema = z.looseObject({ signedDate: z.number() });

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate) =>
  certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const isValidAt = (certificate: X509Certificate, time: number) =>
  time >= Date.parse(certificate.validFrom) - CLOCK_TOLERANCE_MS &&
  time <= Date.parse(certificate.validTo) + CLOCK_TOLERANCE_MS;

const plainHex = (fingerprint: string) => fingerprint.replaceAll(':', '').toLowerCase();

function readTrustedChain(jws: string, rootFingerprint: string) {
  const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const [leaf, intermediate, root] = chain;
  invalidUnless(
    plainHex(root.fingerprint256) === plainHex(rootFingerprint),
    'The root certificate is not the pinned one',
  );
  invalidUnless(
    intermediate.ca && isIssuedBy(intermediate, root) && isIssuedBy(leaf, intermediate),
    'The certificate chain is broken',
  );
  // The same root stands behind certificates whose keys belong to ordinary developers.
  invalidUnless(
    hasExtension(leaf, RECEIPT_SIGNER_OID) && hasExtension(intermediate, INTERMEDIATE_OID),
    'The certificates are not meant for signing receipts',
  );
  return chain;
}

/** Verifies a JWS from the App Store offline, and returns its payload in the given shape. */
export async function readSignedPayload<Payload>(
  jws: string,
  schema: z.ZodType<Payload>,
  rootFingerprint: string,
): Promise<Payload> {
  try {
    const chain = readTrustedChain(jws, rootFingerprint);
    const verified = await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
    const payload = datedSchema.parse(JSON.parse(Buffer.from(verified.payload).toString()));
    invalidUnless(
      chain.every((certificate) => isValidAt(certificate, payload.signedDate)),
      'A certificate was not valid at the time of signing',
    );
    return schema.parse(payload);
  } catch (error) {
    if (error instanceof ReceiptRefused) throw error;
    throw new ReceiptRefused('receipt_invalid', 'The data is malformed or wrongly signed');
  }
}
