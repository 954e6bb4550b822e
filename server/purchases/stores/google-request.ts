import type * as z from 'zod';
import { ReceiptRefused } from './verifier';

export type GoogleReply = { ok: boolean; status: number; body: unknown };

const TIMEOUT_MS = 10_000;

export async function requestGoogle(url: string, init: RequestInit): Promise<GoogleReply> {
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(url, { ...init, redirect: 'error', signal });
    const text = await response.text();
    return { ok: response.ok, status: response.status, body: text ? JSON.parse(text) : null };
  } catch {
    throw new ReceiptRefused('store_unreachable', 'Google gave no readable answer');
  }
}

/** A failure here says nothing about the receipt, so the buyer keeps it and tries later. */
export function readReply<Body>(
  reply: GoogleReply,
  schema: z.ZodType<Body>,
  service: string,
): Body {
  const parsed = schema.safeParse(reply.body);
  if (reply.ok && parsed.success) return parsed.data;
  throw new ReceiptRefused(
    'store_unreachable',
    `${service} gave an unexpected answer (HTTP ${reply.status})`,
  );
}
