import * as z from 'zod';
import { ID_PATTERN } from '../ids';
import { limits } from '../limits';
import { DAY } from '../time/days';
import { isTimeZone } from '../time/zones';

// A message given to a check is the name of a problem; each interface words it in its language.

export const id = z.string().regex(ID_PATTERN);
export const hash = z.string().regex(/^[0-9a-f]{32}$/);
export const instant = z
  .int()
  .min(0)
  .max(Date.parse(limits.lastDay) + 2 * DAY);
export const day = z.iso
  .date()
  .refine((value) => value >= limits.firstDay && value <= limits.lastDay, 'dateRange');
export const kopecks = z.int().min(0).max(limits.kopecks, 'amountTooBig');
export const timeZone = z.string().max(64).refine(isTimeZone);
export const language = z.enum(['ru', 'en']);
export type Language = z.infer<typeof language>;

export const text = (max: number) => z.string().trim().max(max);
export const requiredText = (max: number) => text(max).min(1, 'required');
export const name = requiredText(limits.name);
export const tags = z.array(requiredText(limits.tag)).max(limits.tags);

export const email = z
  .string()
  .overwrite((value) => value.replace(/\s/g, '').toLowerCase())
  .max(254)
  .regex(/^[^@,;:<>()[\]"\\\0]{1,64}@([a-zа-яё0-9-]{1,63}\.){1,8}[a-zа-яё0-9-]{2,63}$/, 'email');

export const isWebLink = (value: string) => /^https?:\/\/[^\s/?#]\S*$/i.test(value);
export const webLink = text(limits.link).refine(isWebLink, 'link');

export const phone = text(40).regex(/^(\D*\d){5,20}\D*$/, 'phone');
