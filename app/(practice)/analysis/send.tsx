import { useLocalSearchParams } from 'expo-router';
import { onDemand } from '@/components/common/on-demand';

// It brings the name tables of masking, which no other screen needs.
const SendScreen = onDemand('send', () => import('@/components/analysis/send-screen'));

export default function SendRoute() {
  return (
    <SendScreen {...useLocalSearchParams<{ kind?: string; entries?: string; client?: string }>()} />
  );
}
