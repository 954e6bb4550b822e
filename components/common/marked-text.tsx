import type { ComponentProps } from 'react';
import { Text as Span, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import type { Snippet } from '@/domain/search/snippet';
import { Text } from './text';

export function MarkedText({ parts, ...props }: ComponentProps<typeof Text> & { parts: Snippet }) {
  return (
    <Text {...props}>
      {parts.map(({ text, marked }, index) =>
        marked ? (
          <Span key={index} style={markStyle}>
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export const markStyle = StyleSheet.create({
  mark: { backgroundColor: colors.sand, color: colors.navy, fontWeight: '600' },
}).mark;
