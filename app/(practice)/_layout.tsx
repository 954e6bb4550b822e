export { PracticeShell as default } from '@/components/shell/practice-shell';

export const unstable_settings = { anchor: '(tabs)' };
