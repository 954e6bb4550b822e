import { router } from 'expo-router';
import { useState } from 'react';
import { byId, changedFields } from '@/domain/collections';
import { expenseForm } from '@/domain/forms/money';
import { builtInCategoryId } from '@/domain/ids';
import type { Category, Expense } from '@/domain/records';
import { day as dayField } from '@/domain/records/fields';
import type { Day } from '@/domain/time/days';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { confirmDanger } from '@/lib/feedback';
import { goBack } from '@/lib/navigation';
import { readExpense } from '@/lib/queries/money';
import { Button } from '../common/button';
import { FormScreen } from '../common/form-screen';
import { IconButton } from '../common/icon-button';
import { LoadedScreen } from '../common/loaded';
import { FormDay } from '../fields/date-fields';
import { FormChoice } from '../fields/form-choice';
import { FormText } from '../fields/text-field';

type Props = { stored: Expense | null; categories: Category[]; day: Day };

function ExpenseForm({ stored, categories, day }: Props) {
  const { t, format, name } = useWords();
  const { device } = usePractice();
  const [expense] = useState(stored);
  const form = useSchemaForm(expenseForm, {
    categoryId: expense?.categoryId ?? builtInCategoryId('rent'),
    amount: expense ? format.plainAmount(expense.amount) : '',
    date: expense?.date ?? day,
    note: expense?.note ?? '',
  });
  const offered = byId(
    categories.filter(({ id, archived }) => !archived || id === expense?.categoryId),
  );
  const deleteLabel = t('money.deleteExpense');

  async function remove(id: string) {
    if (!(await confirmDanger({ title: `${deleteLabel}?`, label: t('common.delete') }))) return;
    form.reset();
    if (await act({ type: 'expense.delete', id })) goBack();
  }

  return (
    <FormScreen
      title={expense ? t('direction.expense') : t('money.newExpense')}
      actions={
        expense && (
          <IconButton
            edits
            icon="trash-outline"
            label={deleteLabel}
            onPress={() => remove(expense.id)}
          />
        )
      }
      form={form}
      onSave={(fields) =>
        act(
          expense
            ? { type: 'expense.update', id: expense.id, patch: changedFields(expense, fields) }
            : { type: 'expense.create', id: device.newId(), fields },
        )
      }
    >
      <FormText
        control={form.control}
        name="amount"
        inputMode="decimal"
        autoFocus={!expense}
        label={t('money.amount')}
      />
      <FormChoice
        wraps
        control={form.control}
        name="categoryId"
        label={t('money.category')}
        options={[...offered.keys()]}
        labelOf={(id) => name.category(offered.get(id))}
      />
      <Button
        small
        tone="plain"
        icon="folder-outline"
        label={t('categories.title')}
        onPress={() => router.push('/money/categories')}
      />
      <FormDay control={form.control} name="date" label={t('common.date')} />
      <FormText control={form.control} name="note" label={t('common.note')} />
    </FormScreen>
  );
}

export function ExpenseScreen({ id, day }: { id?: string; day?: string }) {
  const date = dayField.catch(useToday()).parse(day);
  return (
    <LoadedScreen live={useLive(readExpense, id)}>
      {({ expense, categories }) => (
        <ExpenseForm stored={expense} categories={categories} day={date} />
      )}
    </LoadedScreen>
  );
}
