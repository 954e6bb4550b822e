import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useAttach } from '@/hooks/use-attach';
import { useEntryText } from '@/hooks/use-entry-text';
import { useOpenEntry } from '@/hooks/use-open-entry';
import { usePractice } from '@/hooks/use-practice';
import { useWide } from '@/hooks/use-wide';
import { useWords } from '@/hooks/use-words';
import { deleteWithUndo } from '@/lib/deleting';
import { deletionOf } from '@/lib/journal/deleting';
import { goBack } from '@/lib/navigation';
import { type EntryAddress, type OpenEntry } from '@/lib/queries/entries';
import { AnalyseButton } from '../analysis/analyse-button';
import { IconButton } from '../common/icon-button';
import { Column } from '../common/layout';
import { LoadedScreen } from '../common/loaded';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { DictationBar } from '../dictation/dictation-bar';
import { ConflictNotice } from './conflict-notice';
import { EntryDetails } from './entry-details';
import { SaveFailure, SaveStatus, WritingArea } from './writing-area';

/** On a phone this much of what lies under the writing area stays in sight. */
const PEEK = 112;

function Entry({ open }: { open: OpenEntry }) {
  const { t, format, name } = useWords();
  const { db } = usePractice().device;
  const wide = useWide();
  const editor = useEntryText(open);
  const { id, entry, meeting, clientId, people, copies, isSummary } = open;
  const attach = useAttach(editor, !isSummary);
  const [height, setHeight] = useState(0);
  const copyId = entry?.copyOf ? id : copies[0]?.id;

  async function remove() {
    await editor.flush();
    await deleteWithUndo(
      await db.read((reader) => deletionOf(reader, id, editor.text)),
      t('journal.deleted'),
    );
    goBack();
  }

  return (
    <Screen
      spread
      fixed
      title={
        clientId
          ? name.client(clientId, people)
          : meeting
            ? name.meeting(meeting, people)
            : t('naming.ownEntry')
      }
      subtitle={
        <>
          {isSummary ? t('summary.title') : format.date(meeting?.start ?? editor.owner.createdAt)} ·{' '}
          <SaveStatus editor={editor} />
        </>
      }
      actions={
        entry &&
        !isSummary && (
          <IconButton edits icon="trash-outline" label={t('journal.delete')} onPress={remove} />
        )
      }
      footer={
        <DictationBar editor={editor}>
          {!isSummary && (
            <IconButton
              edits
              tone="sand"
              icon="attach-outline"
              label={t('attach.action')}
              onPress={attach}
            />
          )}
          <AnalyseButton
            entry={editor}
            clientId={clientId}
            forbidden={[...people.values()].some(({ neverSend }) => neverSend)}
          />
        </DictationBar>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        contentContainerStyle={[styles.content, wide && styles.beside]}
      >
        <Column
          style={
            wide ? [styles.writing, { height: height - space.l }] : { minHeight: height - PEEK }
          }
        >
          {copyId && <ConflictNotice copyId={copyId} isCopy={copyId === id} />}
          {open.deleted && !copyId && <Notice text={t('journal.deletedElsewhere')} />}
          <SaveFailure editor={editor} />
          <WritingArea editor={editor} autoFocus={!entry} />
        </Column>
        <Column style={wide && styles.details}>
          <EntryDetails open={open} editor={editor} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

export function EntryScreen(address: EntryAddress) {
  return (
    <LoadedScreen live={useOpenEntry(address)}>
      {(open) => <Entry key={open.id} open={open} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  // The margin leaves room for the focus ring, which the scroller would cut off.
  content: { gap: space.m, padding: 3, paddingBottom: space.m },
  beside: { flexDirection: 'row', gap: space.l },
  writing: { flex: 1 },
  details: { width: layout.listPane - 2 * space.l },
});
