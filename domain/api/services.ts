import * as z from 'zod';
import { limits } from '../limits';
import { analysisKinds, draftLine } from '../records';
import * as field from '../records/fields';
import { user } from './account';

export const product = z.object({
  id: z.string(),
  months: z.int(),
  credits: z.int(),
  /** In kopecks, where the operator has named one. */
  price: z.int().nullable(),
});
export type Product = z.infer<typeof product>;

/** What the operator has set up. */
export const aboutReply = z.object({
  operator: z.object({
    name: z.string(),
    contact: z.string(),
    privacyUrl: z.string().nullable(),
    termsUrl: z.string().nullable(),
  }),
  publicUrl: z.string(),
  speech: z.boolean(),
  analysis: z.boolean(),
  products: z.array(product),
  /** How to extend access from a build with no store billing. */
  accessHelp: z.object({ ru: z.string().nullable(), en: z.string().nullable() }),
});
export type About = z.infer<typeof aboutReply>;

export const uploadReply = z.object({ storageKey: z.string() });
export const transcriptReply = z.object({ text: z.string() });

export const analysisRequest = z.object({
  /** A repeat with the same id is charged once and gets the same answer. */
  id: field.id.optional(),
  kind: z.enum(analysisKinds),
  entryIds: z.array(field.id).min(1).max(limits.reviewEntries),
  text: z.string(),
});
export type AnalysisRequest = z.infer<typeof analysisRequest>;
export const analysisReply = z.object({ lines: z.array(draftLine) });
export type AnalysisReply = z.infer<typeof analysisReply>;

export function analysisTextProblem(text: string) {
  if (!text.trim()) return 'text_empty';
  return text.length > limits.analysisText ? 'text_too_long' : null;
}

export const purchaseRequest = z.object({
  /** `app_store` or `google_play`. */
  store: z.string().max(40),
  productId: z.string().max(100),
  receipt: z.string().min(1).max(20_000),
});
export type Receipt = z.infer<typeof purchaseRequest>;
export const purchaseReply = z.object({ user });
