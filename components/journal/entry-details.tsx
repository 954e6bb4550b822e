import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { targetOf, type ActionOf } from '@/domain/actions';
import { summaryId } from '@/domain/ids';
import { useLive } from '@/hooks/use-live';
import { useReadOnly } from '@/hooks/use-now';
import { usePractice } from '@/hooks/use-practice';
import { useWords } from '@/hooks/use-words';
import { recordById } from '@/lib/db/records';
import { useDeleting } from '@/lib/deleting';
import { act } from '@/lib/editing';
import { ask, showToast } from '@/lib/feedback';
import { NOTHING, saveAction } from '@/lib/journal/append';
import type { EntryText } from '@/lib/journal/entry-text';
import { openClient, openEntry } from '@/lib/navigation';
import { readPreviousEntry, type OpenEntry } from '@/lib/queries/entries';
import { DraftLinks } from '../analysis/draft-links';
import { AttachmentList } from '../attachments/attachment-list';
import { Card } from '../common/layout';
import { ListRow } from '../common/list-row';
import { WaitingRecordings } from '../dictation/waiting-recordings';
import { TagsField } from '../fields/tags-field';
import { MeetingLink } from './meeting-link';

type Props = { open: OpenEntry; editor: EntryText };

function PinRow({ editor, clientId }: { editor: EntryText; clientId: string }) {
  const { t } = useWords();
  const { db } = usePractice().device;
  const label = t('summary.pin');

  async function pin() {
    const { text, selection, owner } = editor;
    const words = text.slice(selection?.start, selection?.end).trim() || text.trim();
    if (!words) return showToast({ text: t('problem.text_empty') });
    const id = summaryId(clientId);
    const summary = (await db.read((reader) => recordById(reader, 'entry', id))) ?? NOTHING;
    const choices = summary.body.trim()
      ? [
          { label: t('summary.add'), value: `${summary.body.trimEnd()}\n\n${words}` },
          { label: t('summary.replace'), value: words },
        ]
      : [{ label: t('summary.set'), value: words }];
    const body = await ask({
      title: label,
      text: t('summary.selectHint'),
      lines: [words.slice(0, 1000)],
      choices,
    });
    if (body)
      await act(saveAction(id, { ...owner, clientId, meeting: null }, summary, body), {
        text: t('summary.pinned'),
      });
  }

  return <ListRow edits end={null} icon="pin-outline" label={label} onPress={pin} />;
}

function PreviousRow({ open: { id, clientId, meeting }, editor }: Props) {
  const { t, format } = useWords();
  const previous = useLive(readPreviousEntry, {
    id,
    clientId: clientId ?? meeting?.clientIds[0],
    before: meeting?.start ?? editor.owner.createdAt,
  }).data;
  const deleting = useDeleting(({ ids }) => ids);
  return (
    previous &&
    !deleting.includes(previous.entry.id) && (
      <ListRow
        icon="return-up-back-outline"
        label={t('journal.previous', { date: format.date(previous.at) })}
        onPress={() => openEntry(previous.entry.id)}
      />
    )
  );
}

export function EntryDetails({ open, editor }: Props) {
  const { id, entry, clientId, meeting, isSummary, drafts } = open;
  const { db } = usePractice().device;
  const { t } = useWords();
  const readOnly = useReadOnly();

  async function update(changes: Pick<ActionOf<'entry.update'>, 'tags' | 'meeting'>) {
    await editor.flush();
    const stored =
      (await db.read((reader) => recordById(reader, 'entry', id))) ??
      (await act(saveAction(id, editor.owner, NOTHING, '')));
    if (stored) await act({ type: 'entry.update', id, ...changes });
  }

  return (
    <>
      <WaitingRecordings entryId={id} />
      {!isSummary && (
        <>
          <AttachmentList entryId={id} />
          <Card gap="none" style={styles.links}>
            <MeetingLink
              clientId={clientId}
              meeting={meeting}
              onLink={(chosen) => update({ meeting: chosen && targetOf(chosen) })}
            />
            <PreviousRow open={open} editor={editor} />
            {clientId && (
              <ListRow
                icon="person-circle-outline"
                label={t('journal.openCard')}
                onPress={() => openClient(clientId)}
              />
            )}
            {clientId && <PinRow editor={editor} clientId={clientId} />}
          </Card>
          <TagsField
            kind="entry"
            readOnly={readOnly}
            value={entry?.tags ?? []}
            onChange={(tags) => update({ tags })}
          />
          <DraftLinks drafts={drafts} about={id} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ links: { paddingVertical: space.xs } });
