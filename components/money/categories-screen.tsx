import { useState } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { layout } from '@/constants/theme';
import type { Category } from '@/domain/records';
import { name as nameField } from '@/domain/records/fields';
import { fold } from '@/domain/search/words';
import { useLive } from '@/hooks/use-live';
import { usePractice } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { readManagedCategories } from '@/lib/queries/categories';
import { Button } from '../common/button';
import { Chip } from '../common/chip';
import { IconButton } from '../common/icon-button';
import { Card, Row } from '../common/layout';
import { Loaded } from '../common/loaded';
import { Screen } from '../common/screen';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';
import { FormText } from '../fields/text-field';

function NameSheet({
  category,
  all,
  onClose,
}: {
  category?: Category;
  all: Category[];
  onClose(): void;
}) {
  const { t, name: naming } = useWords();
  const { device } = usePractice();
  const taken = all
    .filter(({ id }) => id !== category?.id)
    .map((other) => fold(naming.category(other)));
  const form = useSchemaForm(
    z.object({ name: nameField.refine((name) => !taken.includes(fold(name)), 'taken') }),
    { name: category?.name ?? '' },
  );
  const { submit } = useSubmit(form, async ({ name }) => {
    if (
      await act(
        category
          ? { type: 'category.update', id: category.id, patch: { name } }
          : { type: 'category.create', id: device.newId(), name },
      )
    )
      onClose();
  });
  return (
    <Sheet
      title={t('money.category')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="name"
        autoFocus
        label={t('booking.name')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

function CategoryRow({
  category,
  onRename,
}: {
  category: Category & { inUse: boolean };
  onRename(): void;
}) {
  const { t, name } = useWords();
  const { id, builtIn, archived, inUse } = category;
  const shelve = (away: boolean) =>
    ({ type: 'category.update', id, patch: { archived: away } }) as const;
  const removal = inUse
    ? ({ icon: 'archive-outline', label: t('categories.archive') } as const)
    : ({ icon: 'trash-outline', label: t('common.delete') } as const);
  return (
    <Row gap="none" role="group" aria-label={name.category(category)} style={styles.row}>
      <Text fill ink={archived ? 'muted' : 'text'}>
        {name.category(category)}
      </Text>
      {archived && <Chip label={t('clientStatus.archived')} />}
      {builtIn ? (
        <Chip label={t('categories.builtIn')} />
      ) : (
        <>
          {!archived && (
            <IconButton
              edits
              icon="pencil-outline"
              label={t('categories.rename')}
              onPress={onRename}
            />
          )}
          <IconButton
            {...(archived ? { icon: 'arrow-undo-outline', label: t('meeting.restore') } : removal)}
            onPress={() =>
              act(shelve(!archived), { text: t('change.category.update'), undo: shelve(archived) })
            }
          />
        </>
      )}
    </Row>
  );
}

export function CategoriesScreen() {
  const { t } = useWords();
  const [editing, setEditing] = useState<{ category?: Category } | null>(null);
  return (
    <Screen title={t('categories.title')} subtitle={t('categories.hint')}>
      <Loaded live={useLive(readManagedCategories)}>
        {(categories) => (
          <>
            <Card gap="xs">
              {categories.map((category) => (
                <CategoryRow
                  key={category.id}
                  category={category}
                  onRename={() => setEditing({ category })}
                />
              ))}
            </Card>
            <Button
              edits
              icon="add-outline"
              label={t('categories.add')}
              onPress={() => setEditing({})}
            />
            {editing && (
              <NameSheet {...editing} all={categories} onClose={() => setEditing(null)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { minHeight: layout.touch } });
