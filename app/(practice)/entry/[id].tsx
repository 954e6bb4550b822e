import { useLocalSearchParams } from 'expo-router';
import { EntryScreen } from '@/components/journal/entry-screen';

export default function EntryRoute() {
  return (
    <EntryScreen {...useLocalSearchParams<{ id: string; client?: string; meeting?: string }>()} />
  );
}
