import * as z from 'zod';
import { limits } from '../limits';
import * as field from './fields';

export const entryText = z.string().max(limits.entryText);

export const entry = z.strictObject({
  id: field.id,
  clientId: field.id.nullable(),
  meetingId: field.id.nullable(),
  /** A client's pinned summary is an entry, which gives it the same protection from conflicts. */
  isSummary: z.boolean(),
  /** Set on a conflicted copy. */
  copyOf: field.id.nullable(),
  body: entryText,
  tags: field.tags,
  version: z.int().min(0),
  createdAt: field.instant,
  updatedAt: field.instant,
});
export type Entry = z.infer<typeof entry>;

export const attachmentFields = z.strictObject({
  entryId: field.id,
  kind: z.enum(['image', 'pdf']),
  name: field.requiredText(limits.fileName),
  sizeBytes: z.int().min(1).max(limits.attachmentBytes),
});

export const attachment = attachmentFields.extend({
  id: field.id,
  /** Set by the server once it holds the file. */
  storageKey: z.string().max(100).nullable(),
  extractedText: z.string().max(limits.extractedText).nullable(),
  createdAt: field.instant,
});
export type Attachment = z.infer<typeof attachment>;

export const analysisKinds = ['analysis', 'prep', 'review'] as const;
export type AnalysisKind = (typeof analysisKinds)[number];
export const draftSections = ['observations', 'themes', 'questions'] as const;

export const draftLine = z.object({
  section: z.enum(draftSections),
  text: z.string().min(1).max(limits.analysisText),
  quote: z.string().max(limits.entryText),
});
export type DraftLine = z.infer<typeof draftLine>;

export const draftFields = z.strictObject({
  kind: z.enum(analysisKinds),
  /** The entries that were read. */
  entryIds: z.array(field.id).min(1).max(limits.reviewEntries),
  /** The entry that kept lines go to. */
  entryId: field.id,
  clientIds: z.array(field.id).max(limits.bulkRows),
  lines: z
    .array(draftLine.extend({ kept: z.boolean() }))
    .min(1)
    .max(limits.draftLines),
});

export const draft = draftFields.extend({ id: field.id, createdAt: field.instant });
export type Draft = z.infer<typeof draft>;
