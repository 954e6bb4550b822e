import type { ApiError } from '@/domain/api/errors';
import type { Receipt } from '@/domain/api/services';
import { isApiError } from './api';
import { readLocals, updateLocal } from './db/locals';
import type { Device } from './device';
import { pull } from './sync/pull';
import { onlyDelays } from './sync/retries';

/** A delivered receipt is kept too: it is what brings a purchase back after a server is restored. */
export const keepReceipt = ({ db }: Device, receipt: Receipt, delivered: boolean | null) =>
  db.write((tx) =>
    updateLocal(tx, 'receipts', (kept) => [
      ...kept.filter((other) => other.receipt !== receipt.receipt),
      ...(delivered === null ? [] : [{ ...receipt, delivered }]),
    ]),
  );

export const willBeSentAgain = (error: unknown) =>
  onlyDelays(error) || (error as ApiError).status >= 500;

export async function deliverReceipt(device: Device, { store, productId, receipt }: Receipt) {
  const claim = { store, productId, receipt };
  try {
    await device.api.redeem(claim);
  } catch (error) {
    // "Used" means that it did arrive earlier, and only the reply was lost.
    if (!isApiError(error, 'receipt_used')) {
      if (!willBeSentAgain(error)) await keepReceipt(device, claim, null);
      throw error;
    }
  }
  await keepReceipt(device, claim, true);
  await pull(device);
}

export async function deliverReceipts(device: Device) {
  const { receipts } = await device.db.read((reader) => readLocals(reader, 'receipts'));
  const results = await Promise.allSettled(
    receipts
      .filter(({ delivered }) => !delivered)
      .map((receipt) => deliverReceipt(device, receipt)),
  );
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}
