import { useLocalSearchParams } from 'expo-router';
import { DraftScreen } from '@/components/analysis/draft-screen';

export default function DraftRoute() {
  return <DraftScreen {...useLocalSearchParams<{ id: string }>()} />;
}
