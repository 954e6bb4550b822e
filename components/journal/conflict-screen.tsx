import { diffArrays } from 'diff';
import { textHash } from '@/domain/ids';
import type { Entry } from '@/domain/records';
import type { Snippet } from '@/domain/search/snippet';
import { useLive } from '@/hooks/use-live';
import { useWords } from '@/hooks/use-words';
import { act } from '@/lib/editing';
import { confirmDanger } from '@/lib/feedback';
import { goBack } from '@/lib/navigation';
import { readConflict } from '@/lib/queries/entries';
import { Button } from '../common/button';
import { Card, Row, TwoColumns } from '../common/layout';
import { LoadedScreen } from '../common/loaded';
import { MarkedText } from '../common/marked-text';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { Heading, Hint } from '../common/text';

const MOST_DIFFERENCES = 1500;

function differences(original: string, copy: string) {
  const words = (text: string) => text.match(/\S+|\s+/g) ?? [];
  const changes = diffArrays(words(original), words(copy), { maxEditLength: MOST_DIFFERENCES });
  const side = (whole: string, own: 'added' | 'removed', other: 'added' | 'removed'): Snippet =>
    changes
      ?.filter((change) => !change[other])
      .map((change) => ({ text: change.value.join(''), marked: change[own] })) ?? [
      { text: whole, marked: false },
    ];
  return { original: side(original, 'removed', 'added'), copy: side(copy, 'added', 'removed') };
}

function Conflict({ original, copy }: { original: Entry | null; copy: Entry }) {
  const { t, format } = useWords();
  const marked = differences(original?.body ?? copy.body, copy.body);

  async function resolve(keep: 'original' | 'copy' | 'both', dropped?: Entry | null) {
    const sure =
      !dropped ||
      (await confirmDanger({ title: t('conflict.dropTitle'), label: t('common.delete') }));
    if (
      sure &&
      (await act({
        type: 'entry.resolve',
        copyId: copy.id,
        keep,
        droppedHash: dropped ? textHash(dropped.body) : null,
      }))
    )
      goBack();
  }

  const version = (side: 'original' | 'copy', title: string, entry: Entry, other: Entry | null) => (
    <Card role="group" aria-label={title}>
      <Row wrap>
        <Heading fill>{title}</Heading>
        <Hint>{format.moment(entry.updatedAt)}</Hint>
      </Row>
      <MarkedText selectable parts={marked[side]} />
      <Button
        small
        edits
        tone="sand"
        label={t('conflict.keepThis')}
        onPress={() => resolve(side, other)}
      />
    </Card>
  );

  return (
    <Screen
      spread
      title={t('conflict.title')}
      subtitle={t('conflict.hint')}
      footer={
        original && <Button edits label={t('conflict.keepBoth')} onPress={() => resolve('both')} />
      }
    >
      <TwoColumns
        main={
          original ? (
            version('original', t('conflict.original'), original, copy)
          ) : (
            <Notice text={t('conflict.originalGone')} />
          )
        }
        side={version('copy', t('conflict.copy'), copy, original)}
      />
    </Screen>
  );
}

export function ConflictScreen({ id }: { id: string }) {
  return (
    <LoadedScreen live={useLive(readConflict, id)}>
      {(conflict) => <Conflict {...conflict} />}
    </LoadedScreen>
  );
}
