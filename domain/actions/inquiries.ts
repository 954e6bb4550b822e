import * as z from 'zod';
import { convertedClientId, firstMeetingId } from '../ids';
import { contactsIn } from '../people/contacts';
import { blankClient, booking, inquiryFields, type Inquiry, type InquiryFields } from '../records';
import * as field from '../records/fields';
import { newClient } from './clients';
import { defineAction } from './define';
import { book } from './meetings';
import { Refusal } from './refusal';

export const newInquiry = (
  id: string,
  fields: InquiryFields,
  source: Inquiry['source'],
  at: number,
): Inquiry => ({
  ...fields,
  id,
  source,
  status: 'new',
  clientId: null,
  receivedAt: at,
});

export const clientFromInquiry = ({ id, name, contact }: Inquiry, at: number) =>
  newClient(convertedClientId(id), { ...blankClient, name, ...contactsIn(contact) }, at);

export const inquiryActions = [
  defineAction(
    'inquiry.create',
    { id: field.id, fields: inquiryFields },
    (rows, { id, fields }, { at }) => rows.create('inquiry', newInquiry(id, fields, 'manual', at)),
  ),

  defineAction(
    'inquiry.mark',
    { id: field.id, status: z.enum(['new', 'contacted']) },
    async (rows, { id, status }) => {
      const inquiry = await rows.get('inquiry', id);
      if (inquiry && inquiry.status !== 'client_created')
        rows.put('inquiry', { ...inquiry, status });
    },
  ),

  defineAction(
    'inquiry.convert',
    { id: field.id, existingClientId: field.id.nullable(), booking },
    async (rows, action, { at }) => {
      const clientId = action.existingClientId ?? convertedClientId(action.id);
      const client = await rows.find('client', clientId);
      // The erasure came first, and would have taken the inquiry along had it come second.
      if (client === null) return rows.remove('inquiry', action.id);
      const inquiry = await rows.get('inquiry', action.id);
      if (!inquiry || (action.existingClientId && !client)) throw new Refusal('missing');
      if (inquiry.status === 'client_created') throw new Refusal('already_converted');
      if (!client) rows.put('client', clientFromInquiry(inquiry, at));
      await book(rows, firstMeetingId(inquiry.id), action.booking, at);
      rows.put('inquiry', { ...inquiry, status: 'client_created', clientId });
    },
  ),

  defineAction('inquiry.delete', { id: field.id }, (rows, { id }) => rows.remove('inquiry', id)),
];
