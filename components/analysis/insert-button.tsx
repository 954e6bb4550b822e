import { router } from 'expo-router';
import { useState } from 'react';
import { draftSections, type Draft, type Entry } from '@/domain/records';
import { usePractice } from '@/hooks/use-practice';
import { useWords, type Words } from '@/hooks/use-words';
import { showToast } from '@/lib/feedback';
import { appendToEntry } from '@/lib/journal/append';
import { openEditors } from '@/lib/journal/open-editors';
import { goBack } from '@/lib/navigation';
import { ownerOf } from '@/lib/queries/entries';
import { Button } from '../common/button';

/** The kept lines that a text doesn't hold yet, under their headings. */
function insertionOf({ t }: Words, { lines }: Draft, body: string) {
  return draftSections
    .flatMap((section) => {
      const fresh = lines
        .filter((line) => line.section === section && line.kept)
        .map(({ text, quote }) => `— ${text} ${t('common.quoted', { quote })}`)
        .filter((line) => !body.includes(line));
      return fresh.length ? [[`${t(`draftSection.${section}`)}:`, ...fresh].join('\n')] : [];
    })
    .join('\n\n');
}

/**
 * Lines go to the entry that she came from. Failing that, an analysis goes to the entry it read,
 * and the rest to a new one: never unasked into an old note or the pinned summary.
 */
export function InsertButton({ draft, entry }: { draft: Draft; entry: Entry }) {
  const words = useWords();
  const { t } = words;
  const { device, work } = usePractice();
  const [origin] = useState(openEditors.latestNote);
  const startsEntry = !origin && (draft.kind !== 'analysis' || entry.isSummary);

  async function insert() {
    const fresh = {
      id: device.newId(),
      text: '',
      owner: ownerOf({
        clientId: draft.clientIds.length === 1 ? entry.clientId : null,
        createdAt: device.clock(),
      }),
    };
    const target =
      origin ?? (startsEntry ? fresh : { id: entry.id, text: entry.body, owner: ownerOf(entry) });
    const lines = insertionOf(words, draft, target.text);
    if (!lines) return showToast({ text: t('analysis.nothingNew') });
    await device.db.write((tx) => appendToEntry(tx, device, target.id, target.owner, lines));
    work?.afterEdit();
    if (origin) goBack();
    else router.replace(`/entry/${target.id}`);
  }

  const where = origin ? t('analysis.intoOpen') : t('analysis.intoSource');
  return (
    <Button
      edits
      label={t('analysis.insert')}
      detail={startsEntry ? t('analysis.intoNew') : where}
      onPress={insert}
    />
  );
}
