import type * as z from 'zod';
import type { Account } from '../accounts/account';
import type { Storage } from '../db/database';
import { SetupError, type StorageSettings } from '../settings';

export type StaffContext = Storage & { settings: StorageSettings; now(): number };

export type StaffRequest = {
  command: string;
  operands: string[];
  staff: string;
  secret: string;
  reason: string;
  newMasterKey?: string;
};

/**
 * Checks a request and returns the work to do, so that the log line, allowed or refused, is
 * written before anything happens. A SetupError refuses.
 */
export type Command = (
  context: StaffContext,
  request: StaffRequest & { account?: Account },
) => Promise<() => Promise<string>>;

export function operand<T>(schema: z.ZodType<T>, value: unknown, expected: string) {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new SetupError(`expected ${expected}`);
  return parsed.data;
}
