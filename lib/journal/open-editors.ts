import { summaryId } from '@/domain/ids';
import type { EntryText } from './entry-text';

const editors: EntryText[] = [];

export const openEditors = {
  add(editor: EntryText) {
    editors.unshift(editor);
    return () => void editors.splice(editors.indexOf(editor), 1);
  },
  find: (entryId: string) => editors.find((editor) => editor.id === entryId),
  latestNote: () =>
    editors.find(({ id, owner }) => !owner.clientId || id !== summaryId(owner.clientId)),
  flush: () => Promise.all(editors.map((editor) => editor.flush())),
  unsaved: () => editors.flatMap((editor) => editor.unsaved() ?? []),
};
