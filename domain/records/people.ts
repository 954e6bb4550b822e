import * as z from 'zod';
import { limits } from '../limits';
import * as field from './fields';

export const clientStatuses = ['active', 'paused', 'archived'] as const;

export const clientFields = z.strictObject({
  name: field.name,
  alias: field.name.nullable(),
  phones: z.array(field.phone).max(limits.phones),
  email: field.email.nullable(),
  messenger: field.requiredText(limits.contact).nullable(),
  status: z.enum(clientStatuses),
  tags: field.tags,
  timeZone: field.timeZone.nullable(),
  neverSend: z.boolean(),
});
export type ClientFields = z.infer<typeof clientFields>;

export const blankClient: ClientFields = {
  name: '',
  alias: null,
  phones: [],
  email: null,
  messenger: null,
  status: 'active',
  tags: [],
  timeZone: null,
  neverSend: false,
};

export const client = clientFields.extend({
  id: field.id,
  hiddenWords: z.array(field.name).max(limits.hiddenWords),
  /** The last announced price, for meetings that are booked after the announcement. */
  newPrice: z
    .strictObject({ amount: field.kopecks, from: field.instant, setAt: field.instant })
    .nullable(),
  createdAt: field.instant,
  updatedAt: field.instant,
});
export type Client = z.infer<typeof client>;

export const inquiryStatuses = ['new', 'contacted', 'client_created'] as const;

export const inquiryFields = z.strictObject({
  name: field.name,
  contact: field.requiredText(limits.contact),
  message: field.text(limits.message),
});
export type InquiryFields = z.infer<typeof inquiryFields>;

export const inquiry = inquiryFields.extend({
  id: field.id,
  source: z.enum(['page', 'manual']),
  status: z.enum(inquiryStatuses),
  clientId: field.id.nullable(),
  receivedAt: field.instant,
});
export type Inquiry = z.infer<typeof inquiry>;
