import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

const Gap = () => <View style={styles.gap} />;
// A new first row must come into view, not be scrolled past.
const startsAtTop = { disabled: true };

export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={startsAtTop}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: 10 },
  content: { paddingBottom: space.xl },
  header: { paddingBottom: space.m },
});
