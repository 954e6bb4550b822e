import { Refusal } from '@/domain/actions';
import { ApiError } from '@/domain/api/errors';
import { Unreachable } from './api';
import type { FailureCode } from './db/schema';

type DeviceProblem =
  | 'camera_denied'
  | 'image_unreadable'
  | 'wrong_passcode'
  | 'no_device_lock'
  | 'not_unlocked'
  | 'link_failed';

export type ProblemCode = FailureCode | DeviceProblem | 'unreachable' | 'local_failure';

export class Problem extends Error {
  constructor(readonly code: DeviceProblem) {
    super(code);
  }
}

/** Names any failure, so that it can be worded in her language. */
export function problemOf(error: unknown): ProblemCode {
  if (error instanceof ApiError || error instanceof Problem) return error.code;
  if (error instanceof Refusal) return error.reason;
  return error instanceof Unreachable ? 'unreachable' : 'local_failure';
}
