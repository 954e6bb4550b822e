import { usePractice } from '@/hooks/use-practice';
import { Text } from '../common/text';

const LETTERS_A_LINE = 160;

/** Only as much of a long text is laid out as could be seen. */
export function Excerpt({ text, lines }: { text: string; lines: number }) {
  // A note names people, and is no more for a client's eyes than their names are.
  if (usePractice().preferences.discreet) return null;
  return (
    <Text size="small" numberOfLines={lines}>
      {text
        .slice(0, lines * LETTERS_A_LINE)
        .trim()
        .replace(/\n\s*\n/g, '\n')}
    </Text>
  );
}
