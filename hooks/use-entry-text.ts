import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { showProblem } from '@/lib/feedback';
import { dropIfEmpty } from '@/lib/journal/deleting';
import { EntryText } from '@/lib/journal/entry-text';
import { openEditors } from '@/lib/journal/open-editors';
import { ownerOf, type OpenEntry } from '@/lib/queries/entries';
import { useSession } from '@/lib/session/state';
import { useOnAppState } from './use-on-app-state';
import { usePractice } from './use-practice';

/** Keeps the text out of React's state, so that typing re-renders only the writing area. */
export function useEntryText({ id, entry, clientId, meeting }: OpenEntry) {
  const { device, work, clockOffset } = usePractice();
  const [editor] = useState(
    () =>
      new EntryText(
        device,
        id,
        ownerOf(entry ?? { clientId, createdAt: device.clock() + clockOffset }, meeting),
        entry ?? undefined,
        work?.afterEdit,
      ),
  );

  useOnAppState(() => editor.flush());
  useFocusEffect(useCallback(() => () => void editor.flush(), [editor]));

  useEffect(() => {
    const report = (error: unknown) =>
      useSession.getState().practice?.device === device && showProblem(error);
    const forget = openEditors.add(editor);
    const stopWatching = device.db.onChange(() => editor.refresh().catch(report));
    return () => {
      stopWatching();

      editor
        .flush()
        .then(forget)
        .then(() =>
          editor.wasEmptiedHere ? dropIfEmpty(device, editor.id).then(work?.afterEdit) : undefined,
        )
        .catch(report);
    };
  }, [device, editor, work]);

  return editor;
}
