import { createHash } from 'node:crypto';
import * as z from 'zod';
import { createAccessToken, type ServiceAccount } from './google-access-token';
import { readReply, requestGoogle, type GoogleReply } from './google-request';
import { checkBuyer, invalidUnless, ReceiptRefused, type ReceiptVerifier } from './verifier';

export type GooglePlayOptions = {
  packageName: string;
  serviceAccount: ServiceAccount;
  acceptTestPurchases?: boolean;
  tokenUrl?: string;
  /** The API's origin, with no path. */
  apiUrl?: string;
};

export type GooglePlay = ReceiptVerifier & {
  /** Transaction ids voided since then, or in the last 30 days, which is all that Google keeps. */
  listRefunded(sinceMs: number): Promise<string[]>;
};

const SERVICE = 'Google Play';
const STATE = { purchased: 0, cancelled: 1, pending: 2 } as const;
const UNPAID = { test: 0, promo: 1 } as const;
const CONSUMED = 1;
// An hour short of Google's limit, so that slow paging or a clock that differs cannot cross it.
const REFUND_HISTORY_MS = (30 * 24 - 1) * 3_600_000;

const purchaseSchema = z.object({
  purchaseState: z.enum(STATE),
  consumptionState: z.number(),
  purchaseType: z.number().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const failureSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

const transactionIdOf = (token: string) => createHash('sha256').update(token).digest('hex');

function pathPart(text: string): string {
  // Encoding leaves "." and ".." as they are, and a URL reads them as steps along its path.
  const isWellFormed = /^[!-~]{1,2048}$/.test(text) && text !== '.' && text !== '..';
  invalidUnless(isWellFormed, 'The purchase token or product id is malformed');
  return encodeURIComponent(text);
}

/** The status alone cannot tell: a wrong package name in settings is a 404 too. */
function blamesPurchaseToken({ status, body }: GoogleReply): boolean {
  const errors = failureSchema.safeParse(body).data?.error.errors ?? [];
  return (
    [400, 404, 410].includes(status) &&
    errors.some(({ reason }) => reason === 'invalid' || reason.startsWith('purchaseToken'))
  );
}

export function createGooglePlay({
  packageName,
  serviceAccount,
  acceptTestPurchases = false,
  tokenUrl = 'https://oauth2.googleapis.com/token',
  apiUrl = 'https://androidpublisher.googleapis.com',
}: GooglePlayOptions): GooglePlay {
  const accessToken = createAccessToken(serviceAccount, tokenUrl);
  const appUrl = `${apiUrl}/androidpublisher/v3/applications/${encodeURIComponent(packageName)}`;
  const unpaidTypes: number[] = acceptTestPurchases ? [UNPAID.promo, UNPAID.test] : [UNPAID.promo];

  async function call(method: 'GET' | 'POST', path: string) {
    const headers = { authorization: `Bearer ${await accessToken.get()}` };
    const reply = await requestGoogle(`${appUrl}/purchases/${path}`, { method, headers });
    if (reply.status === 401) accessToken.forget();
    return reply;
  }

  async function readPurchase(path: string) {
    const reply = await call('GET', path);
    invalidUnless(!blamesPurchaseToken(reply), 'Google Play knows no such purchase');
    return readReply(reply, purchaseSchema, SERVICE);
  }

  async function consume(path: string) {
    readReply(await call('POST', `${path}:consume`), z.unknown(), SERVICE);
  }

  return {
    async verify({ receipt, productId, accountId }) {
      const path = `products/${pathPart(productId)}/tokens/${pathPart(receipt)}`;
      const purchase = await readPurchase(path);
      invalidUnless(
        purchase.productId === undefined || purchase.productId === productId,
        'The purchase token is for another product',
      );
      invalidUnless(
        purchase.purchaseType === undefined || unpaidTypes.includes(purchase.purchaseType),
        'This kind of unpaid purchase is not accepted',
      );
      checkBuyer(purchase.obfuscatedExternalAccountId, accountId);
      if (purchase.purchaseState === STATE.cancelled) throw new ReceiptRefused('receipt_refunded');
      if (purchase.purchaseState === STATE.pending) throw new ReceiptRefused('receipt_pending');
      return {
        transactionId: transactionIdOf(receipt),
        productId,
        quantity: purchase.quantity,
        ...(purchase.consumptionState !== CONSUMED && { finish: () => consume(path) }),
      };
    },

    async listRefunded(sinceMs) {
      const startTime = Math.floor(Math.max(sinceMs, Date.now() - REFUND_HISTORY_MS));
      const query = new URLSearchParams({ startTime: String(startTime) });
      const tokens: string[] = [];
      for (;;) {
        const reply = await call('GET', `voidedpurchases?${query}`);
        const page = readReply(reply, voidedPageSchema, SERVICE);
        tokens.push(...page.voidedPurchases.map(({ purchaseToken }) => purchaseToken));
        const nextPage = page.tokenPagination?.nextPageToken;
        if (!nextPage) return tokens.map(transactionIdOf);
        query.set('token', nextPage);
      }
    },
  };
}
