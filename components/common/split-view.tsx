import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '@/constants/theme';
import { useWide } from '@/hooks/use-wide';
import { Hint } from './text';

type Props = { list: ReactNode; detail: ReactNode; placeholder: string };

/** A list, with its detail beside it where there is room. */
export function SplitView({ list, detail, placeholder }: Props) {
  const wide = useWide();
  return (
    <View style={styles.panes}>
      <View style={wide ? styles.list : styles.rest}>{list}</View>
      {wide && (
        <View style={styles.rest}>
          {detail || (
            <Hint center style={styles.placeholder}>
              {placeholder}
            </Hint>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: { width: layout.listPane, borderRightWidth: 1, borderRightColor: colors.hairline },
  rest: { flex: 1, justifyContent: 'center' },
  placeholder: { padding: space.xl },
});
