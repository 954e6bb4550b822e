import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '@/domain/collections';
import { limits } from '@/domain/limits';
import { showToast } from '@/lib/feedback';
import { Button } from '../common/button';
import { Screen } from '../common/screen';
import { EntryList } from '../journal/entry-list';

export function ReviewScreen({ client }: { client?: string }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string[]>([]);
  const hint = t('analysis.pick', { most: limits.reviewEntries });

  function toggle(id: string) {
    const next = toggled(chosen, id);
    if (next.length > limits.reviewEntries) showToast({ text: hint });
    else setChosen(next);
  }

  return (
    <Screen
      fixed
      title={t('analysisKind.review')}
      subtitle={hint}
      footer={
        <Button
          disabled={!chosen.length}
          label={`${t('common.continue')} (${chosen.length})`}
          onPress={() =>
            router.replace({
              pathname: '/analysis/send',
              params: { kind: 'review', entries: chosen.join('_') },
            })
          }
        />
      }
    >
      <EntryList clientId={client} picking={{ chosen, toggle }} />
    </Screen>
  );
}
