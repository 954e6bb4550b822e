import { convertedClientId } from '@/domain/ids';
import { blankClient } from '@/domain/records';

export const peopleActions = {
  'client.create': ({ dice, label }) => ({
    id: dice.id(),
    fields: { ...blankClient, name: label() },
  }),

  'client.update': ({ dice, any, label }) => ({
    id: any('client').id,
    ...(dice.chance(0.15)
      ? { patch: { status: 'paused' }, endMeetings: { refund: dice.chance(0.5) } }
      : { patch: dice.oneField({ name: label(), alias: label(), tags: [label()] }) }),
  }),

  'client.hideWord': ({ dice, clientIds }) => ({
    ids: clientIds(2),
    word: dice.pick(['Тверь', 'Ромашка']),
    hidden: dice.chance(0.7),
  }),

  'client.erase': ({ any }) => ({ id: any('client').id }),

  'inquiry.create': ({ dice, label }) => ({
    id: dice.id(),
    fields: { name: label(), contact: `${label()}@example.org`, message: label() },
  }),

  'inquiry.mark': ({ any }) => {
    const { id, status } = any('inquiry', ({ clientId }) => !clientId);
    return { id, status: status === 'new' ? 'contacted' : 'new' };
  },

  'inquiry.convert': ({ dice, any, booking }) => {
    const { id } = any('inquiry', ({ clientId }) => !clientId);
    const existingClientId = dice.chance(0.2) ? any('client').id : null;
    const first = booking([existingClientId ?? convertedClientId(id)]);
    // The link tells an inquiry's first meetings apart, whatever ids they are given.
    first.plan.videoLink = `https://example.org/first/${id}`;
    return { id, existingClientId, booking: first };
  },

  'inquiry.delete': ({ any }) => ({ id: any('inquiry').id }),

  'settings.update': ({ dice, price }) => ({
    patch: dice.oneField({ taxLimit: price(), taxRate: dice.between(500, 9000) }),
  }),

  'page.update': ({ dice, label }) => ({
    patch: dice.oneField({
      about: label(),
      displayName: label(),
      slug: dice.pick(['wanted', 'other']),
    }),
  }),

  'looseEnd.dismiss': ({ dice }) => ({
    key: dice.pick(['debt:1', 'note:2']),
    dismissed: dice.chance(0.7),
  }),
};
