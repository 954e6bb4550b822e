import { createHash, randomInt, randomUUID } from 'node:crypto';
import { CompactSign } from 'jose';
import { issueCertificate, type CertificateFields } from './certificate';

type Fields = Record<string, unknown>;

type SignerOptions = {
  bundleId?: string;
  appAppleId?: number;
  root?: Partial<CertificateFields>;
  intermediate?: Partial<CertificateFields>;
  leaf?: Partial<CertificateFields>;
};

/** Signs as the App Store does, under a root of its own. A field set to undefined is left out. */
export function createAppStoreSigner({
  bundleId = 'test.kreslo',
  appAppleId = 1234567890,
  ...overrides
}: SignerOptions = {}) {
  const root = issueCertificate({ subject: 'Test root', ca: true, ...overrides.root });
  const intermediate = issueCertificate({
    subject: 'Test intermediate',
    ca: true,
    extensionOids: ['1.2.840.113635.100.6.2.1'],
    issuer: root.subject,
    issuerKey: root.privateKey,
    ...overrides.intermediate,
  });
  const leaf = issueCertificate({
    subject: 'Test receipt signer',
    ca: false,
    extensionOids: ['1.2.840.113635.100.6.11.1'],
    issuer: intermediate.subject,
    issuerKey: intermediate.privateKey,
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  const rootFingerprint = createHash('sha256').update(root.der).digest('hex');

  const sign = (payload: Fields, header: Fields = {}) =>
    new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
      .setProtectedHeader({ alg: 'ES256', x5c, ...header })
      .sign(leaf.privateKey);

  const signTransaction = (fields: Fields = {}, header: Fields = {}) =>
    sign(
      {
        transactionId: String(2e15 + randomInt(1e14)),
        bundleId,
        productId: 'test_product',
        type: 'Consumable',
        environment: 'Production',
        quantity: 1,
        purchaseDate: Date.now(),
        ...fields,
      },
      header,
    );

  const signNotification = async (
    notificationType: string,
    { transaction, data, payload }: { transaction?: Fields; data?: Fields; payload?: Fields } = {},
  ) =>
    sign({
      notificationType,
      notificationUUID: randomUUID(),
      version: '2.0',
      data: {
        bundleId,
        appAppleId,
        environment: 'Production',
        signedTransactionInfo: await signTransaction({
          ...(notificationType === 'REFUND' && { revocationDate: Date.now() }),
          ...transaction,
        }),
        ...data,
      },
      ...payload,
    });

  return {
    /** What `createAppStore` needs to trust this signer. */
    options: { bundleId, appAppleId, rootFingerprint },
    rootFingerprint,
    x5c,
    signTransaction,
    signNotification,
  };
}
