import { targetOf } from '@/domain/actions';
import { present } from '@/domain/collections';
import { summaryId, textHash } from '@/domain/ids';
import { NOTHING, saveAction } from '@/lib/journal/append';
import { entryIdFor, ownerOf } from '@/lib/queries/entries';
import { START } from '../server';
import { wordsIn } from '../words';

async function openEditor({ dice, phone, rows, all, any, meeting }) {
  function open(id, clientId, linked) {
    const entry = rows.get(id)?.data;
    return entry
      ? {
          id,
          base: entry,
          owner: ownerOf(
            entry,
            all('meeting').find((each) => each.id === entry.meetingId),
          ),
        }
      : { id, base: NOTHING, owner: ownerOf({ clientId, createdAt: START }, linked) };
  }

  switch (dice.weighted({ stored: all('entry').length ? 6 : 0, own: 2, summary: 1, blank: 1 })) {
    case 'stored':
      return open(any('entry').id);
    case 'own': {
      const chosen = meeting();
      const id = await phone.db.read((reader) => entryIdFor(reader, chosen.id));
      return open(id, chosen.clientIds.length === 1 ? chosen.clientIds[0] : null, chosen);
    }
    case 'summary': {
      const { id } = any('client');
      return open(summaryId(id), id);
    }
    default:
      return open(dice.id(), dice.chance(0.7) ? any('client').id : null);
  }
}

/** `onDone` is not a part of the action: it notes what the user meant, once the action is stored. */
export const journalActions = {
  async 'entry.save'(scene) {
    const { dice, phone, rows, words } = scene;
    if (!phone.editor || dice.chance(0.3)) phone.editor = await openEditor(scene);
    const { editor } = phone;
    // Otherwise she was typing while remote text arrived, and goes on from what she had.
    if (dice.chance(0.4)) editor.base = rows.get(editor.id)?.data ?? editor.base;

    const { id, owner, base } = editor;
    const seen = wordsIn(base.body);
    const edit = dice.weighted({ add: 12, replace: 3, undo: 1, clear: 0.5 });
    const removed = { add: [], replace: [dice.pick(seen)], undo: seen.slice(-1), clear: seen }[
      edit
    ];
    const added = edit === 'add' || edit === 'replace' ? [words.fresh()] : [];
    const body = [...seen.filter((word) => !removed.includes(word)), ...added].join(' ');
    return {
      ...saveAction(id, owner, base, body),
      writer: editor,
      onDone(changes) {
        editor.base = { body, version: base.version + 1 };
        words.release(removed.join(' '));
        // An erasure that takes no text here and now may yet be lost before the server has it.
        const isErasing = phone.view.outbox.some(({ action }) => action.type === 'client.erase');
        if (isErasing && !changes.length) return;
        for (const word of added)
          words.saved.set(word, { account: phone.account, entryId: id, owner });
      },
    };
  },

  'entry.update': ({ dice, any, label, meeting }) => ({
    id: any('entry').id,
    ...dice.oneField({ tags: [label()], meeting: dice.chance(0.3) ? null : targetOf(meeting()) }),
  }),

  'entry.delete': ({ any, all, words, phone }) => {
    const { id, body } = any('entry');
    const attachments = all('attachment').filter(({ entryId }) => entryId === id);
    return {
      id,
      seenHash: textHash(body),
      seenAttachmentIds: attachments.map((each) => each.id),
      writer: phone,
      onDone: () => words.release(body),
    };
  },

  'entry.resolve': ({ dice, any, rows, words }) => {
    const copy = any('entry', ({ copyOf }) => copyOf);
    const keep = dice.pick(['original', 'copy', 'both']);
    const dropped = { original: copy, copy: rows.get(copy.copyOf)?.data }[keep];
    return {
      copyId: copy.id,
      keep,
      droppedHash: dropped ? textHash(dropped.body) : null,
      onDone: () => words.release(dropped?.body ?? ''),
    };
  },

  async 'attachment.add'(scene) {
    const { id: entryId, owner } = scene.phone.editor ?? (await openEditor(scene));
    return {
      id: scene.dice.id(),
      owner,
      fields: { entryId, kind: 'pdf', name: scene.label(), sizeBytes: 1000 },
    };
  },

  'attachment.delete': ({ any }) => ({ id: any('attachment').id }),

  'draft.create': ({ dice, any, label }) => {
    const read = [any('entry'), any('entry')];
    const fields = {
      kind: 'review',
      entryId: read[0].id,
      entryIds: read.map(({ id }) => id),
      clientIds: present(read.map(({ clientId }) => clientId)),
      lines: read.map(({ body }) => ({
        section: 'themes',
        text: label(),
        quote: body,
        kept: false,
      })),
    };
    return { id: dice.id(), fields };
  },

  'draft.mark': ({ dice, any }) => ({
    id: any('draft').id,
    line: dice.between(0, 1),
    kept: dice.chance(0.8),
  }),

  'draft.delete': ({ any }) => ({ id: any('draft').id }),
};
