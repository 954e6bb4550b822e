import * as z from 'zod';
import { present, unique } from '../collections';
import { limits } from '../limits';
import { contactsIn } from '../people/contacts';
import { clientFields } from '../records';
import * as field from '../records/fields';
import { optional } from './fields';

/** Numbers may be parted by commas, semicolons, line breaks or only spaces. */
const phonesIn = (typed: string) =>
  unique(
    present(typed.split(/[,;\n](?!\s*(?:доб|ext))/i).map((part) => part.trim())).flatMap((part) => {
      const { phones } = contactsIn(part);
      return phones.length > 1 ? phones : [part];
    }),
  );

export const clientForm = clientFields.extend({
  alias: optional(field.name),
  phones: z
    .string()
    .transform(phonesIn)
    .refine((phones) => phones.every((phone) => field.phone.safeParse(phone).success), 'phone')
    .pipe(clientFields.shape.phones),
  email: optional(field.email),
  messenger: optional(field.text(limits.contact)),
});
