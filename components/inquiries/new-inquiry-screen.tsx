import { useTranslation } from 'react-i18next';
import { inquiryFields } from '@/domain/records';
import { usePractice } from '@/hooks/use-practice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { act } from '@/lib/editing';
import { FormScreen } from '../common/form-screen';
import { FormText, plainText } from '../fields/text-field';

export function NewInquiryScreen() {
  const { t } = useTranslation();
  const { device } = usePractice();
  const form = useSchemaForm(inquiryFields, { name: '', contact: '', message: '' });
  return (
    <FormScreen
      title={t('inquiries.new')}
      subtitle={t('inquiries.newHint')}
      form={form}
      onSave={(fields) => act({ type: 'inquiry.create', id: device.newId(), fields })}
    >
      <FormText
        control={form.control}
        name="name"
        autoFocus
        autoCapitalize="words"
        label={t('common.name')}
      />
      <FormText
        {...plainText}
        control={form.control}
        name="contact"
        label={t('inquiries.contact')}
      />
      <FormText control={form.control} name="message" multiline label={t('inquiries.message')} />
    </FormScreen>
  );
}
