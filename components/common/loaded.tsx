import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Live } from '@/hooks/use-live';
import { wordProblem } from '@/lib/feedback';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Notice } from './notice';
import { Screen } from './screen';
import { Spinner } from './spinner';

type Props<T> = { live: Live<T>; children(data: T): ReactNode };

/** A failure is shown as one, never as an empty list. */
export function Loaded<T>({ live: { data, error, refetch }, children }: Props<T>) {
  const { t } = useTranslation();
  return (
    <>
      {error ? (
        <Notice tone="danger" text={wordProblem(error)}>
          <Button small label={t('common.tryAgain')} onPress={refetch} />
        </Notice>
      ) : null}
      {data === undefined ? !error && <Spinner /> : children(data)}
    </>
  );
}

/** For a screen about one record, which has no title until that is read, and may be gone. */
export function LoadedScreen<T>({
  live,
  children,
  pane,
}: {
  live: Live<T | null>;
  children(data: T): ReactNode;
  pane?: boolean;
}) {
  const { t } = useTranslation();
  if (live.data) return children(live.data);
  return (
    <Screen title={live.data === null ? t('common.goneTitle') : ''} root={pane}>
      <Loaded live={live}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title={t('common.gone')}
            text={t('common.goneText')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
