import { router, useLocalSearchParams } from 'expo-router';

/** The row whose detail stands beside a list. It is kept in the address, so a reload keeps it. */
export function useSelection() {
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  return [selected, (id?: string) => router.setParams({ selected: id })] as const;
}
