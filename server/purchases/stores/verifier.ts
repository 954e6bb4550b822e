export type VerifiedPurchase = {
  /** The same however often the receipt is presented, so it is the key to count it once by. */
  transactionId: string;
  productId: string;
  quantity: number;
  /** Tells the store that the goods were granted. Absent when the store needs no telling. */
  finish?: () => Promise<void>;
};

export type PurchaseClaim = { receipt: string; productId: string; accountId: string };

export type ReceiptVerifier = {
  /** Rejects with `ReceiptRefused` unless the store vouches for the whole claim. */
  verify(claim: PurchaseClaim): Promise<VerifiedPurchase>;
};

export type RefusalReason =
  | 'receipt_invalid'
  | 'receipt_refunded'
  | 'receipt_foreign'
  | 'receipt_pending'
  | 'store_unreachable';

/** Safe to log. It takes no `cause`, since library errors can quote receipts, tokens and keys. */
export class ReceiptRefused extends Error {
  override readonly name = 'ReceiptRefused';
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string = reason) {
    super(message);
    this.reason = reason;
  }
}

export function invalidUnless(condition: unknown, message: string): asserts condition {
  if (!condition) throw new ReceiptRefused('receipt_invalid', message);
}

/** A purchase made outside the app, with a promo code for one, names no buyer. */
export function checkBuyer(buyerId: string | undefined, accountId: string): void {
  // Account ids are UUIDs, which iOS writes in upper case.
  if (buyerId && buyerId.toLowerCase() !== accountId.toLowerCase()) {
    throw new ReceiptRefused('receipt_foreign', 'The purchase was made for another account');
  }
}
