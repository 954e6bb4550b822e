import * as z from 'zod';
import { PAGE_ID, SETTINGS_ID } from '../ids';
import { limits } from '../limits';
import * as field from './fields';

export const settingsFields = z.strictObject({
  timeZone: field.timeZone,
  noticeHours: z.int('noticeHours').min(0, 'noticeHours').max(336, 'noticeHours'),
  taxEnabled: z.boolean(),
  taxLimit: field.kopecks.min(1, 'amountZero'),
  /** In hundredths of a percent. */
  taxRate: z.int('rate').min(0, 'rate').max(100_00, 'rate'),
});
export const settings = settingsFields.extend({ id: field.id });
export type Settings = z.infer<typeof settings>;

export const defaultSettings = (timeZone: string): Settings => ({
  id: SETTINGS_ID,
  timeZone,
  noticeHours: 24,
  taxEnabled: false,
  taxLimit: 2_400_000_00,
  taxRate: 4_00,
});

export const slug = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9-]{1,38}[a-z0-9]$/, 'slug');

export const pageFields = z.strictObject({
  enabled: z.boolean(),
  slug,
  displayName: field.text(limits.name),
  about: field.text(limits.message),
  language: field.language,
  emailOnInquiry: z.boolean(),
});
export const page = pageFields.extend({ id: field.id });
export type Page = z.infer<typeof page>;

export const defaultPage = (pageSlug: string, language: field.Language): Page => ({
  id: PAGE_ID,
  enabled: false,
  slug: pageSlug,
  displayName: '',
  about: '',
  language,
  emailOnInquiry: true,
});

export const dismissal = z.strictObject({ id: field.id, dismissed: z.boolean() });
