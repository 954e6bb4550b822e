import { createStore } from 'zustand';
import type { EntryOwner } from '@/domain/actions/entries';
import { textHash } from '@/domain/ids';
import { limits } from '@/domain/limits';
import { recordById } from '../db/records';
import type { Device } from '../device';
import { dispatch } from '../sync/outbox';
import { NOTHING, saveAction, type Base } from './append';

const AFTER_PAUSE = 1000;
const WHILE_TYPING = 5000;

export type UnsavedText = {
  id: string;
  owner: EntryOwner;
  body: string;
  typedAt: number;
  baseHashes: string[];
};
type State = { text: string; status: 'untouched' | 'typing' | 'saved' | 'failed' };

/** The text in an open editor, and its autosave. */
export class EntryText {
  readonly state;
  /** Null until she has put the cursor somewhere. */
  selection: { start: number; end: number } | null = null;
  private saving: string | null = null;
  private turn = Promise.resolve(true);
  private typedAt = 0;
  private lastTyped: string | null = null;
  private pauseTimer?: ReturnType<typeof setTimeout>;
  private typingTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly device: Device,
    readonly id: string,
    readonly owner: EntryOwner,
    private base: Base = NOTHING,
    private readonly onSaved = () => {},
  ) {
    this.state = createStore<State>(() => ({ text: base.body, status: 'untouched' }));
  }

  get text() {
    return this.state.getState().text;
  }

  get isTouched() {
    return this.lastTyped !== null;
  }

  /** As against emptied on another device, where she may be about to write it anew. */
  get wasEmptiedHere() {
    return this.lastTyped?.trim() === '';
  }

  private get isDirty() {
    return this.saving !== null || this.text !== this.base.body;
  }

  select(selection: { start: number; end: number }) {
    this.selection = selection;
  }

  type(text: string) {
    this.typedAt = this.device.clock();
    this.lastTyped = text;
    this.state.setState(({ status }) => ({
      text,
      status: status === 'failed' ? status : 'typing',
    }));
    clearTimeout(this.pauseTimer);
    this.pauseTimer = setTimeout(() => this.flush(), AFTER_PAUSE);
    this.typingTimer ??= setTimeout(() => this.flush(), WHILE_TYPING);
  }

  /** Puts dictated words at the cursor and saves. False, with the text as it was, if they can't be kept. */
  async insert(words: string) {
    const at = this.selection?.end ?? this.text.length;
    const [before, after] = [this.text.slice(0, at), this.text.slice(at)];
    const head = before + (/\S$/.test(before) ? ' ' : '') + words;
    const text = head + (/^[^\s.,;:!?]/.test(after) ? ' ' : '') + after;
    if (text.length > limits.entryText) return false;
    this.type(text);
    this.selection = { start: head.length, end: head.length };
    if (await this.flush()) return true;
    if (this.text === text) this.type(before + after);
    return false;
  }

  /** Resolves to whether the text is now stored. */
  flush() {
    clearTimeout(this.pauseTimer);
    clearTimeout(this.typingTimer);
    this.typingTimer = undefined;
    return (this.turn = this.turn.then(() => this.save()));
  }

  /** Takes the stored text, unless she has typed something that isn't saved yet. */
  async refresh() {
    const { base } = this;
    if (this.isDirty) return;
    const stored = await this.device.db.read((reader) => recordById(reader, 'entry', this.id));
    if (!stored || this.isDirty || this.base !== base) return;
    this.base = stored;
    if (stored.body !== this.text) this.state.setState({ text: stored.body });
  }

  unsaved(): UnsavedText | null {
    if (!this.isDirty) return null;
    const baseHashes = [this.base.body, this.saving ?? this.base.body].map(textHash);
    return { id: this.id, owner: this.owner, body: this.text, typedAt: this.typedAt, baseHashes };
  }

  private async save() {
    const body = this.text;
    try {
      if (body !== this.base.body) {
        this.saving = body;
        // Dated by the last keystroke, so that words typed just before access ended still count.
        await dispatch(this.device, saveAction(this.id, this.owner, this.base, body), this.typedAt);
        this.base = { body, version: this.base.version + 1 };
        this.onSaved();
      }
      if (this.text === body && this.isTouched) this.state.setState({ status: 'saved' });
      return true;
    } catch {
      this.state.setState({ status: 'failed' });
      return false;
    } finally {
      this.saving = null;
    }
  }
}
