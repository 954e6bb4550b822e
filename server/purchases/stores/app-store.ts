import * as z from 'zod';
import { readSignedPayload } from './app-store-signature';
import { checkBuyer, invalidUnless, ReceiptRefused, type ReceiptVerifier } from './verifier';

export type AppStoreOptions = {
  bundleId: string;
  appAppleId?: number;
  acceptSandbox?: boolean;
  /** SHA-256 of the only root certificate to trust, in hex. */
  rootFingerprint?: string;
};

export type AppStore = ReceiptVerifier & {
  /** Resolves to null for a genuine notification that neither makes nor reverses a refund. */
  readNotification(
    signedPayload: string,
  ): Promise<{ transactionId: string; refunded: boolean } | null>;
};

const APPLE_ROOT_CA_G3 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';
const SOLD_TYPES = ['Consumable', 'Non-Renewing Subscription'];

const originSchema = z.object({ bundleId: z.string(), environment: z.string() });

const transactionSchema = originSchema.extend({
  transactionId: z.string().min(1),
  productId: z.string(),
  type: z.string(),
  quantity: z.int().positive().default(1),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});

const notificationSchema = z.object({
  notificationType: z.string(),
  data: originSchema
    .extend({ appAppleId: z.number().optional(), signedTransactionInfo: z.string().optional() })
    .optional(),
});

export function createAppStore({
  bundleId,
  appAppleId,
  acceptSandbox = false,
  rootFingerprint = APPLE_ROOT_CA_G3,
}: AppStoreOptions): AppStore {
  const environments = acceptSandbox ? ['Production', 'Sandbox'] : ['Production'];

  function checkOrigin(origin: z.infer<typeof originSchema>) {
    invalidUnless(origin.bundleId === bundleId, 'The bundle id is of another app');
    invalidUnless(environments.includes(origin.environment), 'The environment is not accepted');
  }

  async function readTransaction(jws: string) {
    const transaction = await readSignedPayload(jws, transactionSchema, rootFingerprint);
    checkOrigin(transaction);
    return transaction;
  }

  return {
    async verify({ receipt, productId, accountId }) {
      const transaction = await readTransaction(receipt);
      invalidUnless(transaction.productId === productId, 'The receipt is for another product');
      invalidUnless(SOLD_TYPES.includes(transaction.type), 'This type of product is not sold');
      checkBuyer(transaction.appAccountToken, accountId);
      if (transaction.revocationDate !== undefined) throw new ReceiptRefused('receipt_refunded');
      return {
        transactionId: transaction.transactionId,
        productId,
        quantity: transaction.quantity,
      };
    },

    async readNotification(signedPayload) {
      const { notificationType, data } = await readSignedPayload(
        signedPayload,
        notificationSchema,
        rootFingerprint,
      );
      if (data) checkOrigin(data);
      if (data?.environment === 'Production' && appAppleId !== undefined) {
        invalidUnless(data.appAppleId === appAppleId, 'The Apple id is of another app');
      }
      if (notificationType !== 'REFUND' && notificationType !== 'REFUND_REVERSED') return null;

      invalidUnless(data?.signedTransactionInfo, 'The notification names no transaction');
      const { transactionId } = await readTransaction(data.signedTransactionInfo);
      return { transactionId, refunded: notificationType === 'REFUND' };
    },
  };
}
