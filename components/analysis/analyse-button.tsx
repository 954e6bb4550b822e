import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { present } from '@/domain/collections';
import type { AnalysisKind } from '@/domain/records';
import { useWide } from '@/hooks/use-wide';
import { ask } from '@/lib/feedback';
import type { EntryText } from '@/lib/journal/entry-text';
import { useSyncStatus } from '@/lib/sync/background-work';
import { Button } from '../common/button';

export function AnalyseButton({
  entry,
  clientId,
  forbidden,
}: {
  entry?: EntryText;
  clientId: string | null;
  forbidden: boolean;
}) {
  const { t } = useTranslation();
  const offline = useSyncStatus(({ connection }) => connection === 'offline');
  const wide = useWide();
  const label = t('analysis.action');

  async function choose() {
    await entry?.flush();
    const kinds = present<AnalysisKind>([entry && 'analysis', clientId && 'prep', 'review']);
    const kind = await ask({
      title: label,
      choices: kinds.map((value) => ({
        value,
        label: t(`analysisKind.${value}`),
        detail: t(`analysisHint.${value}`),
      })),
    });
    const client = clientId && { client: clientId };
    if (kind === 'review') router.push({ pathname: '/analysis/review', params: { ...client } });
    else if (kind)
      router.push({
        pathname: '/analysis/send',
        params: { kind, ...(kind === 'prep' ? client : { entries: entry?.id }) },
      });
  }

  return (
    <Button
      small
      grow={Boolean(entry) && !wide}
      tone="sand"
      icon="sparkles-outline"
      label={label}
      detail={forbidden ? t('analysis.forbidden') : offline ? t('analysis.offline') : undefined}
      disabled={offline || forbidden}
      onPress={choose}
    />
  );
}
