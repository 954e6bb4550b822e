import { textHash } from '@/domain/ids';
import { clientFields } from '@/domain/records';

/** Ways to take one safeguard out from outside, to show that the simulation notices. */
export const withoutSafeguard = {
  receipts: {
    alterTransaction: (transaction) => ({ ...transaction, receipted: async () => [] }),
  },

  patches: {
    alterAction(action, sender) {
      const client = action.type === 'client.update' && sender.view.shown.get(action.id)?.data;
      if (!client) return action;
      return { ...action, patch: { ...clientFields.strip().parse(client), ...action.patch } };
    },
  },

  'base-hash': {
    alterAction(action, sender) {
      const entry = action.type === 'entry.save' && sender.account.rows.get(action.id)?.data;
      return entry ? { ...action, baseHash: textHash(entry.body) } : action;
    },
  },
};
