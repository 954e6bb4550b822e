import * as z from 'zod';
import { limits } from '../limits';
import { isDirect, pricesOf } from '../money/charges';
import {
  expenseFields,
  meetingType,
  packageFields,
  payer,
  type MeetingType,
  type Plan,
} from '../records';
import * as field from '../records/fields';
import { defineAction } from './define';
import { rewriteFuture } from './future-meetings';
import { withPayment } from './meetings';
import { releaseMisfits } from './packages';
import { Refusal } from './refusal';
import type { Workspace } from './workspace';

type PriceChange = { clientIds: string[]; meetingType: MeetingType; amount: number; from: number };

/**
 * Free meetings stay free, and other people's shares stay as they are. A couple's one bill is not
 * the payer's own price, so it changes only when both are chosen.
 */
function repriced<T extends Plan>(plan: T, clientId: string, change: PriceChange): T {
  const current = pricesOf(plan).find((price) => price.clientId === clientId)?.price;
  const applies = plan.type === change.meetingType && plan.direction === 'income';
  const isTheirs = plan.shares || plan.clientIds.every((id) => change.clientIds.includes(id));
  if (!applies || !isTheirs || !current || current === change.amount) return plan;
  const shares = plan.shares && { ...plan.shares, [clientId]: change.amount };
  return { ...plan, shares, amount: plan.amount - current + change.amount };
}

async function changePrice(rows: Workspace, clientId: string, change: PriceChange, at: number) {
  if (!(await rows.get('client', clientId))) return;
  const from = Math.max(change.from, at);
  if (change.meetingType === 'client') {
    await rows.patch('client', clientId, { newPrice: { amount: change.amount, from, setAt: at } });
  }
  const coming = await rewriteFuture(rows, clientId, from, (plan) =>
    repriced(plan, clientId, change),
  );
  for (const meeting of coming) {
    // A package's place has its own amount, and the price under it counts once the place moves on.
    const prepaid = pricesOf(meeting).some(
      (price) => price.clientId === clientId && isDirect(meeting.payments[price.payer]),
    );
    const next = prepaid ? meeting : repriced(meeting, clientId, change);
    if (next !== meeting) rows.put('meeting', { ...next, updatedAt: at });
  }
}

async function requireOwnCategory(rows: Workspace, id: string) {
  if ((await rows.get('category', id))?.builtIn) throw new Refusal('built_in_category');
}

export const moneyActions = [
  defineAction(
    'expense.create',
    { id: field.id, fields: expenseFields },
    async (rows, { id, fields }) => {
      await rows.get('category', fields.categoryId);
      await rows.create('expense', { ...fields, id });
    },
  ),

  defineAction(
    'expense.update',
    { id: field.id, patch: expenseFields.partial() },
    async (rows, { id, patch }) => {
      if (patch.categoryId) await rows.get('category', patch.categoryId);
      await rows.patch('expense', id, patch);
    },
  ),

  defineAction('expense.delete', { id: field.id }, (rows, { id }) => rows.remove('expense', id)),

  defineAction('category.create', { id: field.id, name: field.name }, (rows, { id, name }) =>
    rows.create('category', { id, name, builtIn: null, archived: false }),
  ),

  // Categories are archived and never deleted: another device may be using one right now.
  defineAction(
    'category.update',
    { id: field.id, patch: z.strictObject({ name: field.name, archived: z.boolean() }).partial() },
    async (rows, { id, patch }) => {
      await requireOwnCategory(rows, id);
      await rows.patch('category', id, patch);
    },
  ),

  defineAction(
    'package.create',
    { id: field.id, fields: packageFields },
    async (rows, { id, fields }, { at }) => {
      await rows.get('client', fields.clientId);
      await rows.create('package', {
        ...fields,
        id,
        spent: 0,
        receiptIssued: false,
        createdAt: at,
      });
    },
  ),

  defineAction('package.delete', { id: field.id }, async (rows, { id }) => {
    const bought = await rows.get('package', id);
    if (!bought) return;
    await rows.remove('package', id);
    for (const meeting of await rows.linkedTo('meeting', bought.clientId))
      await releaseMisfits(rows, meeting);
  }),

  defineAction(
    'price.change',
    {
      clientIds: z.array(field.id).min(1).max(limits.bulkRows),
      meetingType,
      amount: field.kopecks,
      from: field.instant,
    },
    async (rows, change, { at }) => {
      await rows.preloadLinked('series', change.clientIds);
      await rows.preloadLinked('meeting', change.clientIds);
      for (const clientId of change.clientIds) await changePrice(rows, clientId, change, at);
    },
  ),

  defineAction(
    'debt.settle',
    {
      charges: z
        .array(z.strictObject({ id: field.id, payer }))
        .min(1)
        .max(limits.bulkRows),
      paidOn: field.day,
    },
    async (rows, { charges, paidOn }, { at }) => {
      for (const charge of charges) {
        const meeting = await rows.get('meeting', charge.id);
        if (!meeting || charge.payer in meeting.payments) continue;
        rows.put('meeting', { ...withPayment(meeting, charge.payer, paidOn), updatedAt: at });
      }
    },
  ),

  defineAction(
    'receipt.mark',
    {
      incomes: z
        .array(z.strictObject({ id: field.id, payer: payer.nullable() }))
        .min(1)
        .max(limits.bulkRows),
      issued: z.boolean(),
    },
    async (rows, { incomes, issued: receiptIssued }) => {
      for (const income of incomes) {
        if (income.payer === null) {
          await rows.patch('package', income.id, { receiptIssued });
          continue;
        }
        const meeting = await rows.get('meeting', income.id);
        const payment = meeting?.payments[income.payer];
        if (!meeting || !isDirect(payment)) continue;
        const payments = { ...meeting.payments, [income.payer]: { ...payment, receiptIssued } };
        rows.put('meeting', { ...meeting, payments });
      }
    },
  ),
];
