import { expect } from 'vitest';
import { ReceiptRefused, type RefusalReason } from '@/server/purchases/stores/verifier';

export async function expectRefusal(attempt: Promise<unknown>, reason: RefusalReason, why = '') {
  await expect(attempt).rejects.toBeInstanceOf(ReceiptRefused);
  await expect(attempt).rejects.toMatchObject({ reason, message: expect.stringContaining(why) });
}
