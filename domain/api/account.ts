import * as z from 'zod';
import * as field from '../records/fields';

export const MONTHLY_CREDITS = 10;
export const RESEND_SECONDS = 60;

export const user = z.object({
  id: field.id,
  email: z.string(),
  accessUntil: z.int(),
  creditsMonthly: z.int(),
  creditsMonthlyResetAt: z.int(),
  creditsPurchased: z.int(),
  publicPageSlug: z.string(),
});
export type User = z.infer<typeof user>;

export const creditsOf = (account: User) => account.creditsMonthly + account.creditsPurchased;

export const code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s‐-―-]/g, ''))
  .regex(/^\d{6}$/, 'code');

const language = field.language.default('ru');

export const codeRequest = z.object({ email: field.email, language });

export const platform = z.enum(['ios', 'android', 'web', 'other']);

export const verifyRequest = z.object({
  email: field.email,
  code,
  language,
  timeZone: field.timeZone.default('Europe/Moscow'),
  /** Kept by a device across sign-ins, so that it still finds its receipts. */
  deviceId: field.id.optional(),
  platform: platform.default('other'),
  /** The account whose data the device holds, in case a restored server has forgotten it. */
  accountId: field.id.optional(),
});
export const verifyReply = z.object({ token: z.string(), user, serverTime: z.int() });
export type VerifyReply = z.infer<typeof verifyReply>;

/** Deliberate acts that a fresh code confirms. */
export const confirmedAct = z.enum(['export', 'delete_account']);
export type ConfirmedAct = z.infer<typeof confirmedAct>;
export const confirmationRequest = z.object({ act: confirmedAct, language });
export const confirmation = z.object({ code });

export const device = z.object({
  id: field.id,
  platform,
  state: z.enum(['active', 'signed_out', 'lost']),
  current: z.boolean(),
  signedInAt: z.int(),
  lastSeenAt: z.int(),
});
export type Device = z.infer<typeof device>;
export const devicesReply = z.object({ devices: z.array(device) });
export const deviceSignOutRequest = z.object({ lost: z.boolean() });

export const staffActions = ['show', 'grant_access', 'grant_credits', 'sign_out'] as const;
export const staffVisit = z.object({
  at: z.int(),
  staff: z.string(),
  action: z.enum(staffActions),
  reason: z.string(),
  allowed: z.boolean(),
});
export type StaffVisit = z.infer<typeof staffVisit>;
export const staffLogReply = z.object({ visits: z.array(staffVisit) });
