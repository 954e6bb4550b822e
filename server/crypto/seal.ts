import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export const IV_BYTES = 12;
export const TAG_BYTES = 16;

// `context` names what is sealed, so that a value moved to another row fails to open.

export const cipherFor = (key: Buffer, iv: Buffer, context: string) =>
  createCipheriv('aes-256-gcm', key, iv).setAAD(Buffer.from(context));

export const decipherFor = (key: Buffer, iv: Buffer, tag: Buffer, context: string) =>
  createDecipheriv('aes-256-gcm', key, iv, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(context))
    .setAuthTag(tag);

export function seal(key: Buffer, context: string, plain: Buffer) {
  const iv = randomBytes(IV_BYTES);
  const cipher = cipherFor(key, iv, context);
  return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function unseal(key: Buffer, context: string, sealed: Buffer) {
  const decipher = decipherFor(
    key,
    sealed.subarray(0, IV_BYTES),
    sealed.subarray(-TAG_BYTES),
    context,
  );
  const plain = decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES));
  decipher.final();
  return plain;
}

export const sealJson = (key: Buffer, context: string, value: unknown) =>
  seal(key, context, Buffer.from(JSON.stringify(value)));

export const unsealJson = <T>(key: Buffer, context: string, sealed: Buffer) =>
  JSON.parse(unseal(key, context, sealed).toString()) as T;
