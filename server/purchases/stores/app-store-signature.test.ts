import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import { createAppStoreSigner } from '@/test/stores/app-store-signer';
import { encodeOid, generateKeys } from '@/test/stores/certificate';
import { expectRefusal } from '@/test/stores/expect-refusal';
import { readSignedPayload } from './app-store-signature';

const apple = createAppStoreSigner();
const stranger = createAppStoreSigner();
const schema = z.object({ quantity: z.number() });
const read = (jws, { rootFingerprint } = apple) => readSignedPayload(jws, schema, rootFingerprint);
const expectInvalid = (attempt, why) => expectRefusal(attempt, 'receipt_invalid', why);
const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

async function readWithChain(chain, fields = {}, header = {}) {
  const signer = createAppStoreSigner(chain);
  return read(await signer.signTransaction(fields, header), signer);
}

describe('the certificate chain', () => {
  it('takes the pinned fingerprint with colons and in upper case too', async () => {
    const rootFingerprint = apple.rootFingerprint.toUpperCase().match(/../g).join(':');
    expect(await read(await apple.signTransaction(), { rootFingerprint })).toEqual({ quantity: 1 });
  });

  it('must end in the pinned root', async () => {
    await expectInvalid(read(await stranger.signTransaction()), 'pinned');
  });

  it.each([1, 2])('cannot join %i certificates of a stranger to genuine ones', async (count) => {
    const x5c = [...stranger.x5c.slice(0, count), ...apple.x5c.slice(count)];
    await expectInvalid(read(await stranger.signTransaction({}, { x5c })), 'broken');
  });

  it.each([
    ['absent', undefined],
    ['too short', apple.x5c.slice(0, 2)],
    ['too long', [...apple.x5c, apple.x5c[2]]],
    ['not made of certificates', ['AAAA', 'AAAA', apple.x5c[2]]],
  ])('is refused when %s', async (_, x5c) => {
    await expectInvalid(read(await apple.signTransaction({}, { x5c })), 'malformed');
  });

  it('needs an intermediate that is an authority', async () => {
    await expectInvalid(readWithChain({ intermediate: { ca: false } }), 'broken');
  });
});

describe.each([
  ['leaf', '1.2.840.113635.100.6.11.1'],
  ['intermediate', '1.2.840.113635.100.6.2.1'],
])('the %s certificate', (link, oid) => {
  it('may carry other extensions around the required one', async () => {
    const extensionOids = ['1.2.3.4', oid, '1.2.3.5'];
    expect(await readWithChain({ [link]: { extensionOids } })).toEqual({ quantity: 1 });
  });

  it.each([
    ['names another issuer', { issuer: 'Someone else' }, 'broken'],
    ['is signed with another key', { issuerKey: generateKeys().privateKey }, 'broken'],
    ['lacks the extension', { extensionOids: [] }, 'not meant'],
    ['has only a longer identifier', { extensionOids: [`${oid}.1`] }, 'not meant'],
    [
      'has the identifier only inside another extension',
      { extensionOids: ['1.2.3.4'], extensionValue: encodeOid(oid) },
      'not meant',
    ],
  ])('is refused when it %s', async (_, fields, why) => {
    await expectInvalid(readWithChain({ [link]: fields }), why);
  });
});

describe.each(['leaf', 'intermediate', 'root'])('the validity period of the %s', (link) => {
  const notBefore = Date.UTC(2023, 0, 1);
  const notAfter = Date.UTC(2024, 0, 1);
  const chain = { [link]: { notBefore, notAfter } };

  it.each([notBefore - 60_000, notAfter + 60_000])('covers signing at %i', async (signedDate) => {
    expect(await readWithChain(chain, { signedDate })).toEqual({ quantity: 1 });
  });

  it.each([notBefore - 60_001, notAfter + 60_001])('excludes signing at %i', async (signedDate) => {
    await expectInvalid(readWithChain(chain, { signedDate }), 'time of signing');
  });
});

describe('the signed data', () => {
  it.each(['', 'approved', 'a.b.c', '..', 'чек'])('cannot be "%s"', async (jws) => {
    await expectInvalid(read(jws), 'malformed');
  });

  it('must say when it was signed', async () => {
    await expectInvalid(read(await apple.signTransaction({ signedDate: undefined })), 'malformed');
  });

  it("must be signed with the leaf's key", async () => {
    await expectInvalid(read(await stranger.signTransaction({}, { x5c: apple.x5c })), 'wrongly');
  });

  it('cannot use another algorithm, even with a good signature', async () => {
    const attempt = readWithChain({ leaf: { curve: 'P-384' } }, {}, { alg: 'ES384' });
    await expectInvalid(attempt, 'wrongly');
  });

  it('cannot go unsigned', async () => {
    const [, payload] = (await apple.signTransaction()).split('.');
    await expectInvalid(read(`${encode({ alg: 'none', x5c: apple.x5c })}.${payload}.`), 'wrongly');
  });

  it('cannot be altered, and the refusal quotes none of it', async () => {
    const [header, , signature] = (await apple.signTransaction()).split('.');
    const parts = [header, encode({ quantity: 9, signedDate: Date.now() }), signature];
    const attempt = read(parts.join('.'));
    await expectInvalid(attempt, 'wrongly');
    const logged = await attempt.catch((error) => inspect(error, { depth: null }));
    for (const part of parts) expect(logged).not.toContain(part);
  });
});
