import * as z from 'zod';
import { ApiError } from '@/domain/api/errors';
import { purchaseReply, purchaseRequest } from '@/domain/api/services';
import { HOUR } from '@/domain/time/days';
import { userOf } from '../accounts/account';
import { limitRate } from '../accounts/rate-limits';
import { authenticate } from '../accounts/sessions';
import type { Context } from '../context';
import { recordErasure } from '../erasure/erasure-list';
import { done, open, type Api } from '../http/api';
import { catalogueFor } from './catalogue';
import { grantPurchase, markRefunded, type Stores } from './purchases';
import { ReceiptRefused, type ReceiptVerifier } from './stores/verifier';

function rethrowRefusal(error: unknown): never {
  throw error instanceof ReceiptRefused ? new ApiError(error.reason) : error;
}

export function purchaseRoutes(api: Api, context: Context, stores: Stores) {
  const verifiers = new Map<string, ReceiptVerifier | undefined>(Object.entries(stores));

  api.post(
    '/purchases',
    {
      schema: {
        summary: 'Verify a store receipt and grant what it bought',
        body: purchaseRequest,
        response: { 200: purchaseReply },
      },
    },
    async (request) => {
      const { store, productId, receipt } = request.body;
      const accountId = request.session.account.id;
      const product = catalogueFor(context.settings).find(({ id }) => id === productId);
      const verifier = verifiers.get(store);
      if (!product || !verifier) throw new ApiError('receipt_invalid');
      await limitRate(context, { name: 'purchases', most: 120, per: HOUR }, accountId);

      const { transactionId, quantity, finish } = await verifier
        .verify({ receipt, productId, accountId })
        .catch(rethrowRefusal);
      const outcome = await grantPurchase(
        context,
        accountId,
        { store, transactionId },
        product,
        quantity,
      );
      // Also on a repeat: a purchase that stays unfinished is refunded by its store.
      if (outcome !== 'receipt_foreign') await finish?.().catch(rethrowRefusal);
      if (outcome !== 'granted') throw new ApiError(outcome);
      return { user: userOf((await authenticate(context, request)).account, context.now()) };
    },
  );

  api.post(
    '/purchases/app-store-notifications',
    {
      ...open,
      schema: {
        summary: 'App Store Server Notifications V2',
        body: z.object({ signedPayload: z.string() }),
        response: { 200: done },
      },
    },
    async ({ body }) => {
      if (!stores.app_store) throw new ApiError('not_found');
      const news = await stores.app_store
        .readNotification(body.signedPayload)
        .catch(rethrowRefusal);
      if (!news) return {};
      const key = { store: 'app_store', transactionId: news.transactionId };
      // Apple tells of a refund only once, and the refunded receipt goes on verifying.
      await recordErasure(context.mediaDir, { what: 'refund', ...key, refunded: news.refunded });
      await markRefunded(context, key, news.refunded);
      return {};
    },
  );
}
