import { useLocalSearchParams } from 'expo-router';
import { ConflictScreen } from '@/components/journal/conflict-screen';

export default function ConflictRoute() {
  return <ConflictScreen {...useLocalSearchParams<{ id: string }>()} />;
}
