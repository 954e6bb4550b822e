import { create } from 'zustand';
import { i18n } from './i18n';
import { problemOf } from './problems';

type Toast = {
  text: string;
  tone?: 'danger';
  action?: { label: string; run(): unknown };
  /** Runs when the toast goes without its action having been used. */
  onLapse?(): void;
};

type Choice<T> = {
  label: string;
  value: T;
  detail?: string;
  tone?: 'navy' | 'sand' | 'danger';
};
type Question<T> = {
  title: string;
  text?: string;
  lines?: string[];
  choices: Choice<T>[];
  cancelLabel?: string;
};

type Feedback = {
  toast: Toast | null;
  question: (Question<unknown> & { answer(value: unknown): void }) | null;
};

export const useFeedback = create<Feedback>(() => ({ toast: null, question: null }));

const SHORT = 3000;
const LONG = 7000;
let timer: ReturnType<typeof setTimeout>;

export function closeToast({ lapsed }: { lapsed: boolean }) {
  const { toast } = useFeedback.getState();
  clearTimeout(timer);
  useFeedback.setState({ toast: null });
  if (lapsed) toast?.onLapse?.();
}

export function showToast(toast: Toast) {
  closeToast({ lapsed: true });
  useFeedback.setState({ toast });
  timer = setTimeout(() => closeToast({ lapsed: true }), toast.action || toast.tone ? LONG : SHORT);
}

export const wordProblem = (error: unknown) => i18n.t(`problem.${problemOf(error)}`);
export const showProblem = (error: unknown) =>
  showToast({ text: wordProblem(error), tone: 'danger' });

/** Resolves to undefined if she backs out. */
export function ask<T>(question: Question<T>) {
  useFeedback.getState().question?.answer(undefined);
  return new Promise<T | undefined>((resolve) => {
    const answer = (value: unknown) => {
      useFeedback.setState({ question: null });
      resolve(value as T | undefined);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}

export const confirmDanger = async ({
  label,
  ...question
}: Omit<Question<never>, 'choices'> & { label: string }) =>
  Boolean(await ask({ ...question, choices: [{ label, value: true, tone: 'danger' }] }));

export function clearFeedback() {
  closeToast({ lapsed: false });
  useFeedback.getState().question?.answer(undefined);
}
