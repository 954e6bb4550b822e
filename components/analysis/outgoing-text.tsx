import { Text as Span, StyleSheet } from 'react-native';
import type { Masked } from '@/domain/masking';
import { WORD } from '@/domain/search/words';
import { markStyle } from '../common/marked-text';
import { Text } from '../common/text';

const WORDS = new RegExp(`(${WORD.source})`, 'i');

/** Exactly what will be sent, with tokens marked and every other word ready to be tapped. */
export function OutgoingText({
  masked: { text, replacements },
  onHide,
}: {
  masked: Masked;
  onHide(word: string): void;
}) {
  const tappable = (from: number, to?: number) =>
    text
      .slice(from, to)
      .split(WORDS)
      .map((part, index) =>
        index % 2 ? (
          <Span key={`${from} ${index}`} onPress={() => onHide(part)}>
            {part}
          </Span>
        ) : (
          part
        ),
      );

  return (
    <Text style={styles.text}>
      {tappable(0, replacements[0]?.start)}
      {replacements.flatMap(({ token, start, end }, index) => [
        <Span key={start} style={markStyle}>
          {token}
        </Span>,
        ...tappable(end, replacements[index + 1]?.start),
      ])}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { lineHeight: 30 } });
