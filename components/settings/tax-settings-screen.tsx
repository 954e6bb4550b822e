import { useState } from 'react';
import { changedFields } from '@/domain/collections';
import { taxForm } from '@/domain/forms/money';
import { usePractice } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { FormScreen } from '../common/form-screen';
import { Card } from '../common/layout';
import { FormSwitch } from '../fields/form-choice';
import { FormText } from '../fields/text-field';

export function TaxSettingsScreen() {
  const { t, format } = useWords();
  const [settings] = useState(usePractice().settings);
  const form = useSchemaForm(taxForm, {
    taxEnabled: settings.taxEnabled,
    taxLimit: format.plainAmount(settings.taxLimit),
    taxRate: format.plainAmount(settings.taxRate),
  });
  return (
    <FormScreen
      title={t('tax.title')}
      form={form}
      onSave={(values) => act({ type: 'settings.update', patch: changedFields(settings, values) })}
    >
      <Card>
        <FormSwitch
          control={form.control}
          name="taxEnabled"
          label={t('tax.enable')}
          hint={t('tax.enableHint')}
        />
      </Card>
      <FormText control={form.control} name="taxRate" inputMode="decimal" label={t('tax.rate')} />
      <FormText control={form.control} name="taxLimit" inputMode="decimal" label={t('tax.limit')} />
    </FormScreen>
  );
}
