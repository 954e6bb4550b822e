import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { newInquiry } from '@/domain/actions/inquiries';
import { ApiError } from '@/domain/api/errors';
import { derivedId, PAGE_ID } from '@/domain/ids';
import { inquiryFields, slug as slugField, type Page } from '@/domain/records';
import { DAY, HOUR, MINUTE } from '@/domain/time/days';
import type { Account } from '../accounts/account';
import { findAccount } from '../accounts/pg-accounts';
import { isWithinRate, limitRate, networkOf, type Rate } from '../accounts/rate-limits';
import type { Context } from '../context';
import { inquiryLetter } from '../mail/letters';
import { readPractice } from '../sync/pg-rows';
import { changePractice } from '../sync/practice-writer';

export const inquiryForm = z.object({
  name: inquiryFields.shape.name,
  contact: inquiryFields.shape.contact,
  // A form sends each line break as two characters, though the browser counted it as one.
  message: z
    .string()
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .pipe(inquiryFields.shape.message)
    .default(''),
  consent: z.literal([true, 'true', 'on', 'yes', '1'], 'consent'),
  /** A field that people never see and bots fill in. */
  website: z.string().optional(),
});

export type OpenPage = { account: Account; page: Page };

const inquiriesToPage: Rate = { name: 'inquiries to a page', most: 200, per: DAY };
const letters: Rate[] = [
  { name: 'inquiry letters', most: 1, per: 15 * MINUTE },
  { name: 'inquiry letters a day', most: 12, per: DAY },
];

/** An unknown page and one that is turned off are refused alike. */
export async function findOpenPage(context: Context, typedSlug: string): Promise<OpenPage> {
  const slug = slugField.safeParse(typedSlug).data;
  const account = slug && (await findAccount(context, 'slug', slug));
  const page = account && (await readPractice(context.db, account).find('page', PAGE_ID));
  if (!page || !page.enabled) throw new ApiError('not_found');
  return { account, page };
}

async function notifyByMail(context: Context, { account, page }: OpenPage) {
  if (!page.emailOnInquiry) return;
  for (const rate of letters) if (!(await isWithinRate(context, rate, account.id))) return;
  await context.sendMail({
    to: account.email,
    ...inquiryLetter(context.settings.PUBLIC_URL, page.language),
  });
}

export async function takeInquiry(
  context: Context,
  request: FastifyRequest,
  target: OpenPage,
  form: z.infer<typeof inquiryForm>,
) {
  const { name, contact, message, website } = form;
  await limitRate(
    context,
    { name: 'inquiries', most: context.settings.INQUIRIES_PER_IP_HOUR, per: HOUR },
    networkOf(request),
  );
  if (website) return;
  await limitRate(context, inquiriesToPage, target.account.id);

  // The same words within an hour or so get the same id, which makes a double submit one inquiry.
  const now = context.now();
  const words = context.digest(JSON.stringify([target.account.id, name, contact, message]));
  const idAt = (moment: number) => derivedId(words, Math.floor(moment / HOUR));
  const isNew = await changePractice(context, target.account, async (rows) => {
    await rows.preload([idAt(now), idAt(now - HOUR)]);
    if (await rows.row(idAt(now - HOUR))) return;
    await rows.create('inquiry', newInquiry(idAt(now), { name, contact, message }, 'page', now));
  });
  if (isNew)
    notifyByMail(context, target).catch((err: unknown) =>
      request.log.warn({ err }, 'inquiry letter not sent'),
    );
}
