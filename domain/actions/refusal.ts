export const refusalReasons = [
  'invalid',
  'missing',
  'already_converted',
  'built_in_category',
  'ends_before_start',
  'shares_mismatch',
  'payment_in_the_way',
  'too_many_words',
  'slug_taken',
] as const;
export type RefusalReason = (typeof refusalReasons)[number];

/** A definite "no": trying the same action again would not help. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
