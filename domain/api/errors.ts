import * as z from 'zod';

/** Every refusal of the API has its own name. The app words them; the text here is for programs. */
export const apiErrors = {
  bad_request: [400, 'The request is malformed.'],
  unauthorized: [401, 'Sign in again.'],
  device_lost: [401, 'This device must erase its data.'],
  wrong_code: [401, 'The code is wrong.'],
  code_expired: [401, 'The code has expired or was already used. Ask for a new one.'],
  too_many_tries: [401, 'Too many wrong codes. Ask for a new one.'],
  access_ended: [402, 'Access has ended.'],
  no_credits: [402, 'No credits are left.'],
  never_send: [403, 'This client is marked "never send".'],
  not_found: [404, 'Not found.'],
  pull_first: [409, 'Pull changes before pushing.'],
  stale_request: [409, 'A later request from this device has already arrived.'],
  receipt_used: [409, 'The receipt has already been used.'],
  too_large: [413, 'The request is too large.'],
  file_too_large: [413, 'The file is larger than 20 MB.'],
  file_empty: [422, 'The file is empty.'],
  file_type: [415, 'The file is not an image or a PDF.'],
  audio_unreadable: [415, 'The recording could not be read.'],
  text_empty: [422, 'There is no text to send.'],
  text_too_long: [422, 'The text is too long to analyse.'],
  receipt_invalid: [422, 'The receipt is not valid.'],
  receipt_refunded: [422, 'The purchase was refunded.'],
  receipt_foreign: [422, 'The receipt belongs to another account.'],
  receipt_pending: [425, 'The store has not finished this payment.'],
  upgrade_required: [426, 'Update the app to go on syncing.'],
  resend_too_soon: [429, 'Wait a minute before asking for another code.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  internal: [500, 'The server failed.'],
  speech_off: [501, 'No speech server is set up.'],
  analysis_off: [501, 'No analysis processor is set up.'],
  analysis_failed: [502, 'The analysis failed and its credit was refunded.'],
  speech_failed: [502, 'The speech server failed.'],
  store_unreachable: [502, 'The store could not be reached.'],
  mail_failed: [502, 'The code could not be sent.'],
  unavailable: [503, 'The server is not ready. Try again.'],
} as const;
export type ApiErrorCode = keyof typeof apiErrors;

export const errorReply = z.object({
  error: z.enum(Object.keys(apiErrors) as [ApiErrorCode]),
  message: z.string(),
});

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string = apiErrors[code][1],
  ) {
    super(message);
    this.status = apiErrors[code][0];
  }
}
