import { ApiError } from '@/domain/api/errors';
import ipaddr from 'ipaddr.js';
import type { Core } from '../context';

export type Rate = { name: string; most: number; per: number };

const rateKey = ({ digest }: Core, rate: Rate, subject: string) =>
  digest(`${rate.name} ${subject}`);

export async function isWithinRate(core: Core, rate: Rate, subject: string) {
  return (await core.accounts.hit(rateKey(core, rate, subject), rate.per, core.now())) <= rate.most;
}

export async function limitRate(core: Core, rate: Rate, subject: string) {
  if (!(await isWithinRate(core, rate, subject))) throw new ApiError('rate_limited');
}

export const forgetRate = (core: Core, rate: Rate, subject: string) =>
  core.accounts.forgetHits(rateKey(core, rate, subject));

/** One subscriber holds a whole IPv6 /64, so that counts as one address. */
export function networkOf({ ip }: { ip: string }) {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
